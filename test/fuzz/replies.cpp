#include "harness.h"

namespace {

void parse(const string &input) {
  const auto reply = fields::unseal(input);
  if (!reply) return;

  const string sealed = fields::seal(*reply);
  const auto again = fields::unseal(sealed);
  expect(again && fields::seal(*again) == sealed);

  const string shown = text::printable(service::problemIn(*reply));
  expect(shown.find_first_of("\x1b\r\n") == string::npos && !text::contains(shown, "\xc2\x9b"));

  const State state = state::parse(*reply);
  expect(state.windowSec >= 30 && state.windowSec <= 300);
  expect(!state.disabled || text::contains(input, "mode=disabled"));
  for (const auto &device : state.devices) expect(device.secret.size() == 32);
}

}  // namespace
