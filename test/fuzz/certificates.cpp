#include "harness.h"

namespace {

void parse(const string &input) {
  sshkey::usedIn(input);
  const auto certificate = sshkey::parseCertificate(input);
  if (!certificate) return;
  expect(text::contains(input, certificate->options.command.value_or("")));
  expect(text::contains(input, certificate->authority));
  for (const string &principal : certificate->principals) expect(text::contains(input, principal));
}

}  // namespace
