// The gate's functions, for a program with a main of its own. Nothing calls this static one, so
// the compiler leaves out whatever the program does not use, and is much quicker.
[[maybe_unused]] static int gateMain(int argc, char **argv);

#define main gateMain
#include "../../gate/shellnod-gate.cpp"
#undef main
