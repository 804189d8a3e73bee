// Prints the gate's response for: server secret in hex, server id, challenge, window number.
#include "../../support/gateInternals.h"

int main(int, char **argv) {
  verbs::print(codes::response(text::unhex(argv[1]), argv[2], argv[3], std::stoll(argv[4])));
}
