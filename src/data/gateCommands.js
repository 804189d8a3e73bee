export const BUILD_GATE =
  'c++ -std=c++17 -O2 gate/shellnod-gate.cpp -o shellnod-gate -lssl -lcrypto';

export const INSTALL_GATE = 'install -m 4755 shellnod-gate /usr/local/sbin/';

// Unquoted, the brackets of an IPv6 address are a pattern to the shell.
export const enrollGate = url =>
  `shellnod-gate enroll ${url.includes('[') ? `'${url}'` : url}`;

export const TEST_GATE = 'shellnod-gate test';

export const SSHD_LINE = 'Include /etc/shellnod/sshd.conf';

export const RELOAD_SSHD =
  'shellnod-gate check && systemctl reload ssh && shellnod-gate sync';
