#include "harness.h"

namespace {

void parse(const string &input) {
  for (const auto &line : text::statements(input)) {
    const auto [options, blob] = sshkey::parseLine(line.content);
    expect(!options.command || text::contains(text::lower(line.content), "command="));
    expect(!sshkey::same(blob, ""));
    if (options.expiry) restriction::hasPassed(*options.expiry);
    for (const char *written : {"192.0.2.7", "2001:db8::7"}) {
      const auto address = net::parseAddress(written);
      if (address && options.from) restriction::allowsOrigin(*options.from, *address);
    }
    // Nothing that follows a command can take it away.
    expect(sshkey::parseLine("command=\"backup\"," + line.content).options.command == "backup");
  }
}

}  // namespace
