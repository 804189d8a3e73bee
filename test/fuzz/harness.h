// Hands each input to the `parse` of the harness that includes this file.
#include "../support/gateInternals.h"

namespace {

void parse(const string &input);

void expect(bool holds) {
  if (!holds) abort();
}

}  // namespace

// A refusal is a fine answer to bad input. Any other exception is a finding.
extern "C" int LLVMFuzzerTestOneInput(const uint8_t *data, size_t size) {
  succeeds([&] { parse(string(data, data + size)); });
  return 0;
}
