// Linked into the sanitizer build, which runs setuid and so takes no options from its environment.
// NOLINTBEGIN(bugprone-reserved-identifier,cert-dcl37-c,cert-dcl51-cpp): the runtime's own names.

// The leak check needs ptrace, which a process that has changed its user may not use on itself.
extern "C" const char *__asan_default_options() {
  return "detect_leaks=0:handle_abort=1:log_path=/run/sanitizer/report";
}

extern "C" const char *__ubsan_default_options() {
  return "print_stacktrace=1:log_path=/run/sanitizer/report";
}

// NOLINTEND(bugprone-reserved-identifier,cert-dcl37-c,cert-dcl51-cpp)
