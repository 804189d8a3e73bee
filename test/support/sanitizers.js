/** With these, a memory error or undefined behaviour ends the program. */
export const SANITIZER_FLAGS = [
  '-fsanitize=address,undefined',
  // The vptr check opens a pipe, so it misreports when no descriptor is free.
  '-fno-sanitize=vptr',
  '-fno-sanitize-recover=all',
  '-D_GLIBCXX_ASSERTIONS',
];
