#include "harness.h"

namespace {

void parse(const string &input) {
  const Settings parsed = settings::parseSettings(input);
  if (!parsed.fault.empty()) return;
  expect(text::startsWith(parsed.url.whole, "https://") && !parsed.url.host.empty());
  // These go into the head of an HTTP request.
  expect((parsed.url.host + parsed.url.port + parsed.url.path).find_first_of(" \r\n") ==
         string::npos);
  for (const auto &key : parsed.unattended) expect(!key.user.empty() && key.digest.size() == 32);
}

}  // namespace
