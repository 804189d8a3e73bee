// shellnod-gate: holds an authenticated SSH login until it is approved on a phone.
//
//   c++ -std=c++17 -O2 gate/shellnod-gate.cpp -o shellnod-gate -lssl -lcrypto
//   install -m 4755 shellnod-gate /usr/local/sbin/
//
// sshd starts it as a forced command. It runs as root, and every error is an exception that ends
// in a refusal. Only session::execSession starts anything for the user. Read from the bottom up:
// each namespace has one job and uses only those above it.
//
//   text        strings
//   sys         descriptors, files, clocks and child processes
//   crypto      hashes and random values
//   fields      key=value lines, on the wire and on disk
//   users       Unix accounts, and reading files with their rights
//   caller      setting aside all that the caller controls, and giving it back
//   settings    the gate's folders, gate.conf and the server's identity
//   https       one verified TLS connection
//   courier     the unprivileged child that holds that connection
//   net         IP addresses and the kernel's TCP sockets
//   connection  the sshd process behind this login, and its true peer
//   sshd        sshd's settings
//   pam         sshd's PAM file
//   rules       sshd.conf, the file that sshd includes
//   sshkey      authorized_keys lines and certificates
//   restriction what the SSH key of this login is limited to
//   session     starting what sshd would have started
//   state       what the service last said: mode, devices and key hashes
//   ledger      spent codes and wrong guesses, in space set aside
//   codes       offline responses and emergency keys
//   grant       one approval for all the sessions of a connection
//   backlog     what the service has not heard yet
//   service     calls to the service, which keep the state fresh
//   client      noticing that the client has gone
//   terminal    the prompt
//   attempt     one login, from report to outcome
//   accounts    who can log in, and what runs before the gate when they do
//   audit       finding the accounts that are not guarded
//   verbs       check, sync, test and guard-connection
//   enrollment  enroll
//   entrance    the two ways in: a forced command and PAM

#include <arpa/inet.h>
#include <fcntl.h>
#include <fnmatch.h>
#include <glob.h>
#include <grp.h>
#include <linux/inet_diag.h>
#include <linux/netlink.h>
#include <linux/sock_diag.h>
#include <netdb.h>
#include <netinet/tcp.h>
#include <openssl/err.h>
#include <openssl/evp.h>
#include <openssl/hmac.h>
#include <openssl/http.h>
#include <openssl/sha.h>
#include <openssl/ssl.h>
#include <poll.h>
#include <pwd.h>
#include <shadow.h>
#include <sys/file.h>
#include <sys/prctl.h>
#include <sys/resource.h>
#include <sys/signalfd.h>
#include <sys/socket.h>
#include <sys/stat.h>
#include <sys/statvfs.h>
#include <sys/wait.h>
#include <termios.h>
#include <unistd.h>

#include <algorithm>
#include <array>
#include <charconv>
#include <clocale>
#include <csignal>
#include <cstdint>
#include <cstring>
#include <ctime>
#include <filesystem>
#include <functional>
#include <map>
#include <memory>
#include <optional>
#include <set>
#include <stdexcept>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

namespace {

using std::nullopt;
using std::optional;
using std::string;
using std::string_view;
using std::to_string;
using std::vector;
using List = vector<string>;

// Its message is shown to whoever is logging in, so it never holds a secret.
using Refusal = std::runtime_error;

template <typename T>
using Owned = std::unique_ptr<T, void (*)(T *)>;

// For work whose failure must not stop a login. Returns whether it succeeded.
bool succeeds(const std::function<void()> &work) {
  try {
    work();
    return true;
  } catch (const Refusal &) {
    return false;
  }
}

// =================================================================================================
namespace text {

constexpr string_view kBlank = " \t\r\n";

bool startsWith(string_view whole, string_view part) { return whole.rfind(part, 0) == 0; }

bool contains(string_view whole, string_view part) { return whole.find(part) != string::npos; }

bool isOneOf(string_view item, const List &list) {
  return std::find(list.begin(), list.end(), item) != list.end();
}

string trim(string_view value) {
  const size_t first = value.find_first_not_of(kBlank);
  if (first == string::npos) return "";
  return string(value.substr(first, value.find_last_not_of(kBlank) - first + 1));
}

string lower(string value) {
  for (char &each : value) each = static_cast<char>(tolower(static_cast<unsigned char>(each)));
  return value;
}

string replace(string value, string_view from, string_view with) {
  for (size_t at = 0; (at = value.find(from, at)) != string::npos; at += with.size()) {
    value.replace(at, from.size(), with);
  }
  return value;
}

// Splits at any of the separators, and leaves out empty parts.
List split(string_view value, string_view separators = kBlank) {
  List parts;
  for (size_t at = 0; (at = value.find_first_not_of(separators, at)) != string::npos;) {
    parts.emplace_back(value.substr(at, value.find_first_of(separators, at) - at));
    at += parts.back().size();
  }
  return parts;
}

// What stands before and after the first of the separators.
std::pair<string, string> cut(string_view value, string_view separators) {
  const size_t at = value.find_first_of(separators);
  if (at == string::npos) return {string(value), ""};
  return {string(value.substr(0, at)), string(value.substr(at + 1))};
}

string join(const List &parts, string_view separator) {
  string joined;
  for (const string &part : parts) joined.append(separator).append(part);
  return joined.erase(0, separator.size());
}

struct Line {
  size_t number;
  string content;
};

// The lines of a settings file, trimmed, without the blank ones and the comments.
vector<Line> statements(string_view file) {
  vector<Line> lines;
  for (size_t at = 0, number = 1; at < file.size(); ++number) {
    const size_t end = std::min(file.find('\n', at), file.size());
    string content = trim(file.substr(at, end - at));
    if (!content.empty() && content[0] != '#') lines.push_back({number, std::move(content)});
    at = end + 1;
  }
  return lines;
}

optional<int64_t> number(string_view digits, int base = 10) {
  int64_t value = 0;
  const char *end = digits.data() + digits.size();
  const auto parsed = std::from_chars(digits.data(), end, value, base);
  if (parsed.ec != std::errc() || parsed.ptr != end || value < 0) return nullopt;
  return value;
}

string zeroPadded(uint64_t value, size_t width) {
  const string digits = string(width, '0') + to_string(value);
  return digits.substr(digits.size() - width);
}

string hex(string_view bytes) {
  constexpr string_view kDigits = "0123456789abcdef";
  string digits;
  for (const unsigned char byte : bytes) digits += {kDigits[byte / 16], kDigits[byte % 16]};
  return digits;
}

string unhex(string_view digits) {
  string bytes;
  for (size_t at = 0; at < digits.size(); at += 2) {
    const auto byte = number(digits.substr(at, 2), 16);
    if (!byte || digits.size() % 2 != 0) throw Refusal("a stored or received value is malformed");
    bytes += static_cast<char>(*byte);
  }
  return bytes;
}

// Replaces the control characters, with which text could steer a terminal or start a new field.
string printable(string_view value) {
  string safe;
  for (const unsigned char each : value) {
    if (each >= 0x80 && each < 0xa0 && !safe.empty() && safe.back() == '\xc2') {
      safe.back() = '?';
    } else {
      safe += each < ' ' || each == 0x7f ? '?' : static_cast<char>(each);
    }
  }
  return safe;
}

string baseName(const string &path) { return path.substr(path.rfind('/') + 1); }

string shellQuoted(const string &word) { return "'" + replace(word, "'", "'\\''") + "'"; }

// sshd's patterns know only * and ?.
bool matches(const string &pattern, const string &value) {
  return fnmatch(replace(pattern, "[", "[[]").c_str(), value.c_str(), FNM_NOESCAPE) == 0;
}

bool anyMatches(const List &patterns, const List &values) {
  return std::find_first_of(patterns.begin(), patterns.end(), values.begin(), values.end(),
                            matches) != patterns.end();
}

}  // namespace text

// =================================================================================================
namespace sys {

using FileStatus = struct stat;

constexpr size_t kMaxFileBytes = size_t{64} << 20;

void require(bool done, const string &action) {
  if (!done) throw Refusal("cannot " + action + ": " + strerror(errno));
}

class Fd {
 public:
  explicit Fd(int fd = -1) : fd_(fd) {}
  Fd(Fd &&other) noexcept : fd_(std::exchange(other.fd_, -1)) {}
  Fd &operator=(Fd &&other) noexcept {
    std::swap(fd_, other.fd_);
    return *this;
  }
  ~Fd() {
    if (isOpen()) close(fd_);
  }
  int get() const { return fd_; }
  bool isOpen() const { return fd_ >= 0; }

 private:
  int fd_;
};

// A base for objects whose destructor undoes something, which must happen exactly once.
struct Scoped {
  Scoped() = default;
  Scoped(const Scoped &) = delete;
  Scoped &operator=(const Scoped &) = delete;
};

// Milliseconds since boot. Setting the date does not move it.
int64_t uptimeMs() {
  timespec now{};
  clock_gettime(CLOCK_BOOTTIME, &now);
  return int64_t{now.tv_sec} * 1000 + now.tv_nsec / 1000000;
}

void sleepUntil(int64_t moment) {
  poll(nullptr, 0, static_cast<int>(std::max<int64_t>(0, moment - uptimeMs())));
}

bool readable(int fd, int timeoutMs = 0) {
  pollfd watched{fd, POLLIN, 0};
  return poll(&watched, 1, timeoutMs) > 0;
}

// Appends one read's worth. Returns false at the end of input.
bool readMore(int fd, string &buffer) {
  std::array<char, 16384> chunk{};
  const ssize_t count = read(fd, chunk.data(), chunk.size());
  require(count >= 0, "read");
  if (buffer.size() > kMaxFileBytes) throw Refusal("an input is larger than 64 MiB");
  buffer.append(chunk.data(), count);
  return count > 0;
}

string readAll(int fd) {
  string content;
  while (readMore(fd, content)) continue;
  return content;
}

bool writeAll(int fd, string_view bytes) {
  while (!bytes.empty()) {
    const ssize_t count = write(fd, bytes.data(), bytes.size());
    if (count <= 0) return false;
    bytes.remove_prefix(count);
  }
  return true;
}

// Does not block, so that a FIFO in a file's place cannot hang a login.
Fd openFile(const string &path, int flags, mode_t mode = 0600) {
  return Fd(open(path.c_str(), flags | O_CLOEXEC | O_NOCTTY | O_NONBLOCK, mode));
}

optional<FileStatus> status(const string &path) {
  FileStatus found{};
  if (stat(path.c_str(), &found) != 0) return nullopt;
  return found;
}

bool exists(const string &path) { return status(path).has_value(); }

int64_t nanoseconds(const timespec &time) {
  return int64_t{time.tv_sec} * 1000000000 + time.tv_nsec;
}

// Returns nothing unless the path is a regular file that can be opened.
optional<string> readFile(const string &path) {
  const Fd file = openFile(path, O_RDONLY);
  // A fault of the machine must not pass for a file that is not there.
  const bool fault = errno == EIO || errno == EMFILE || errno == ENFILE || errno == ENOMEM;
  require(file.isOpen() || !fault, "open a file");
  FileStatus found{};
  if (!file.isOpen() || fstat(file.get(), &found) != 0 || !S_ISREG(found.st_mode)) return nullopt;
  return readAll(file.get());
}

// Replaces a file whole or not at all.
void writeFile(const string &path, string_view content, mode_t mode = 0600) {
  const string draft = path.substr(0, path.rfind('/')) + "/.draft-" + to_string(getpid());
  const Fd file = openFile(draft, O_WRONLY | O_CREAT | O_TRUNC | O_NOFOLLOW);
  if (file.isOpen() && writeAll(file.get(), content) && fchmod(file.get(), mode) == 0 &&
      fsync(file.get()) == 0 && rename(draft.c_str(), path.c_str()) == 0) {
    return;
  }
  const string cause = strerror(errno);
  unlink(draft.c_str());
  throw Refusal("cannot write " + path + ": " + cause);
}

string linkTarget(const string &path) {
  std::error_code unreadable;
  return std::filesystem::read_symlink(path, unreadable);
}

// The names in a folder that do not start with a dot.
List namesIn(const string &folder) {
  List names;
  std::error_code unreadable;
  for (const auto &entry : std::filesystem::directory_iterator(folder, unreadable)) {
    if (string name = entry.path().filename(); name[0] != '.') names.push_back(std::move(name));
  }
  return names;
}

List expand(const string &pattern) {
  glob_t found{};
  const Owned<glob_t> owner(&found, globfree);
  if (glob(pattern.c_str(), 0, nullptr, &found) != 0) return {};
  return {found.gl_pathv, found.gl_pathv + found.gl_pathc};
}

string firstExisting(const List &paths) {
  const auto found = std::find_if(paths.begin(), paths.end(), exists);
  return found == paths.end() ? "" : *found;
}

// The nearest part of a path, up to `top`, that anyone but root and `owner` could change.
optional<string> looseLink(const string &path, uid_t owner, const string &top = "/") {
  std::error_code missing;
  const auto whole = std::filesystem::canonical(path, missing);
  for (auto part = whole;; part = part.parent_path()) {
    const auto found = sys::status(part);
    if (!found) return path;
    const bool foreign = found->st_uid != 0 && found->st_uid != owner;
    // In a sticky folder, such as /tmp, nobody can replace what belongs to another.
    const bool sticky = part != whole && (found->st_mode & S_ISVTX) != 0;
    if (foreign || (!sticky && (found->st_mode & (S_IWGRP | S_IWOTH)) != 0)) return part;
    if (part == top || part == "/") return nullopt;
  }
}

void closeAllBut(const std::set<int64_t> &kept) {
  for (const string &name : namesIn("/proc/self/fd")) {
    const int64_t fd = text::number(name).value_or(-1);
    if (kept.count(fd) == 0) close(static_cast<int>(fd));
  }
}

[[noreturn]] void exec(const string &program, List arguments, List environment) {
  const auto pointers = [](List &strings) {
    vector<char *> array;
    for (string &each : strings) array.push_back(each.data());
    array.push_back(nullptr);
    return array;
  };
  execve(program.c_str(), pointers(arguments).data(), pointers(environment).data());
  throw Refusal("cannot run " + program + ": " + strerror(errno));
}

std::pair<Fd, Fd> channel() {
  std::array<int, 2> ends{};
  require(socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, ends.data()) == 0, "open a channel");
  return {Fd(ends[0]), Fd(ends[1])};
}

// A child process that never returns into its parent's code, and does not outlive this object.
class Child : Scoped {
 public:
  explicit Child(const std::function<void()> &work) : pid_(fork()) {
    require(pid_ >= 0, "start a process");
    if (pid_ > 0) return;
    try {
      work();
    } catch (...) {
      _exit(1);
    }
    _exit(0);
  }
  ~Child() {
    if (pid_ > 0 && kill(pid_, SIGKILL) == 0) wait();
  }

  // Returns whether it exited with 0.
  bool wait() {
    int result = -1;
    waitpid(std::exchange(pid_, -1), &result, 0);
    return result == 0;
  }

 private:
  pid_t pid_;
};

}  // namespace sys

// stdout may carry a file transfer, so the gate speaks to a login on stderr only.
void say(const string &sentence) {
  sys::writeAll(STDERR_FILENO, "Shellnod: " + text::printable(sentence) + ".\n");
}

// =================================================================================================
namespace crypto {

const unsigned char *in(string_view bytes) {
  return reinterpret_cast<const unsigned char *>(bytes.data());
}

unsigned char *out(string &bytes) { return reinterpret_cast<unsigned char *>(bytes.data()); }

void require(bool done) {
  if (!done) throw Refusal("OpenSSL could not compute a hash");
}

uint64_t bigEndian(string_view bytes) {
  uint64_t value = 0;
  for (const unsigned char byte : bytes) value = value << 8 | byte;
  return value;
}

string randomBytes(size_t count) {
  string bytes(count, '\0');
  sys::require(getentropy(bytes.data(), count) == 0, "get random bytes");
  return bytes;
}

string randomUuid() {
  string id = text::hex(randomBytes(18));
  id[8] = id[13] = id[18] = id[23] = '-';
  id[14] = '4';
  id[19] = '8';
  return id;
}

string sha256(string_view bytes) {
  string digest(SHA256_DIGEST_LENGTH, '\0');
  require(SHA256(in(bytes), bytes.size(), out(digest)) != nullptr);
  return digest;
}

string hmac(string_view key, string_view message) {
  string mac(SHA256_DIGEST_LENGTH, '\0');
  require(HMAC(EVP_sha256(), key.data(), static_cast<int>(key.size()), in(message), message.size(),
               out(mac), nullptr) != nullptr);
  return mac;
}

string scrypt(string_view secret, string_view salt) {
  constexpr uint64_t kN = 1 << 15, kR = 8, kP = 3, kMaxMemory = 64 << 20;
  string derived(32, '\0');
  require(EVP_PBE_scrypt(secret.data(), secret.size(), in(salt), salt.size(), kN, kR, kP,
                         kMaxMemory, out(derived), derived.size()) == 1);
  return derived;
}

bool equal(string_view one, string_view other) {
  return one.size() == other.size() && CRYPTO_memcmp(one.data(), other.data(), one.size()) == 0;
}

// The padding is optional. Returns no bytes for anything that is not base64.
string unbase64(string encoded) {
  encoded.erase(encoded.find_last_not_of('=') + 1);
  const size_t size = encoded.size() * 3 / 4;
  encoded.resize((encoded.size() + 3) / 4 * 4, '=');
  string bytes(encoded.size(), '\0');
  const int count = EVP_DecodeBlock(out(bytes), in(encoded), static_cast<int>(encoded.size()));
  return count < 0 ? "" : bytes.substr(0, size);
}

}  // namespace crypto

// =================================================================================================
namespace fields {

constexpr string_view kFirstLine = "shellnod=1";
constexpr string_view kLastLine = "end=1";

class Fields {
 public:
  using Pair = std::pair<string, string>;

  Fields(std::initializer_list<Pair> pairs = {}) : pairs_(pairs) {}

  void add(const string &key, const string &value) { pairs_.emplace_back(key, value); }

  List all(string_view key) const {
    List values;
    for (const auto &[name, value] : pairs_) {
      if (name == key) values.push_back(value);
    }
    return values;
  }

  bool has(string_view key) const { return !all(key).empty(); }

  // The first value, or an empty one.
  string operator[](string_view key) const { return has(key) ? all(key).front() : ""; }

  string lines() const {
    string joined;
    for (const auto &[key, value] : pairs_) joined += key + "=" + text::printable(value) + "\n";
    return joined;
  }

 private:
  vector<Pair> pairs_;
};

// The first line names the format, and the last one proves that nothing was cut off.
string seal(const Fields &content) {
  return string(kFirstLine) + "\n" + content.lines() + string(kLastLine) + "\n";
}

optional<Fields> unseal(string_view sealed) {
  const List lines = text::split(sealed, "\r\n");
  if (lines.empty() || lines.front() != kFirstLine || lines.back() != kLastLine) return nullopt;
  Fields content;
  for (size_t at = 1; at + 1 < lines.size(); ++at) {
    if (!text::contains(lines[at], "=")) return nullopt;
    const auto [key, value] = text::cut(lines[at], "=");
    content.add(key, value);
  }
  return content;
}

optional<Fields> load(const string &path) { return unseal(sys::readFile(path).value_or("")); }

void store(const string &path, const Fields &content) { sys::writeFile(path, seal(content)); }

}  // namespace fields

using fields::Fields;

// =================================================================================================
namespace users {

struct User {
  string name;
  uid_t uid;
  gid_t gid;
  string home;
  string shell;
};

optional<User> from(const passwd *entry) {
  if (entry == nullptr) return nullopt;
  const string shell = *entry->pw_shell == '\0' ? "/bin/sh" : entry->pw_shell;
  return User{entry->pw_name, entry->pw_uid, entry->pw_gid, entry->pw_dir, shell};
}

optional<User> named(const string &name) { return from(getpwnam(name.c_str())); }

vector<gid_t> groupsOf(const User &user) {
  vector<gid_t> groups(64);
  int count = static_cast<int>(groups.size());
  while (getgrouplist(user.name.c_str(), user.gid, groups.data(), &count) < 0) groups.resize(count);
  groups.resize(count);
  return groups;
}

// Sets the real, effective and saved ids, and proves that there is no way back.
void become(uid_t uid, gid_t gid) {
  sys::require(setresgid(gid, gid, gid) == 0 && setresuid(uid, uid, uid) == 0, "change user");
  const bool changed = getuid() == uid && geteuid() == uid && getgid() == gid && getegid() == gid;
  if (!changed || (uid != 0 && seteuid(0) == 0)) throw Refusal("cannot give up root's rights");
}

// Calls `read` with the effective uid and gid of `user`, as sshd does: the user may have symlinked
// the path anywhere, and NFS may squash root.
template <typename Read>
auto readAs(const User &user, Read read) {
  const uid_t savedUid = geteuid();
  const gid_t savedGid = getegid();
  sys::require((savedUid != 0 || setegid(user.gid) == 0) && seteuid(user.uid) == 0,
               "switch to user " + user.name);
  decltype(read()) result{};
  const bool isComplete = succeeds([&] { result = read(); });
  sys::require(seteuid(savedUid) == 0 && setegid(savedGid) == 0,
               "switch back from user " + user.name);
  if (!isComplete) throw Refusal("cannot read a file of " + user.name + " to its end");
  return result;
}

string readFileAs(const User &user, const string &path) {
  return readAs(user, [&] { return sys::readFile(path).value_or(""); });
}

}  // namespace users

using users::User;

// =================================================================================================
namespace caller {

// Takes away the caller's hold on this process: environment, limits, umask, signals, and the right
// to signal or trace it. restore() gives all of it back.
class Caller : sys::Scoped {
 public:
  Caller() {
    sigset_t all;
    sigfillset(&all);
    sigprocmask(SIG_SETMASK, &all, &blocked_);
    // An ignored SIGCHLD would hide the exit status of the gate's own children.
    onChild_ = signal(SIGCHLD, SIG_DFL);
    if (geteuid() == 0) users::become(0, 0);
    liftLimits();
    // glibc has already taken TMPDIR and others out of a setuid program's `environ`.
    const auto original = sys::readFile("/proc/self/environ");
    if (!original) throw Refusal("cannot read /proc, which the gate needs");
    environment_ = text::split(*original, string(1, '\0'));
    clearenv();
  }

  bool gainedRights() const { return uid_ != geteuid(); }

  const List &environment() const { return environment_; }

  optional<string> variable(const string &name) const {
    for (const string &entry : environment_) {
      if (text::startsWith(entry, name + "=")) return entry.substr(name.size() + 1);
    }
    return nullopt;
  }

  // USER only chooses among the accounts that share the caller's uid.
  User user() const {
    auto found = users::named(variable("USER").value_or(""));
    if (!found || found->uid != uid_) found = users::from(getpwuid(uid_));
    if (!found) throw Refusal("no account has the uid " + to_string(uid_));
    return *found;
  }

  void allowInterrupts() const { sigprocmask(SIG_SETMASK, &blocked_, nullptr); }

  void restore() const {
    for (const auto &[resource, limit] : limits_) {
      sys::require(setrlimit(resource, &limit) == 0, "restore a limit");
    }
    users::become(uid_, gid_);
    umask(umask_);
    sys::require(signal(SIGCHLD, onChild_) != SIG_ERR, "restore SIGCHLD");
    allowInterrupts();
  }

 private:
  void liftLimits() {
    for (const int resource :
         {RLIMIT_AS, RLIMIT_CPU, RLIMIT_DATA, RLIMIT_FSIZE, RLIMIT_NOFILE, RLIMIT_NPROC}) {
      rlimit &given = limits_[resource];
      sys::require(getrlimit(resource, &given) == 0, "read a limit");
      const rlim_t needed = resource == RLIMIT_NOFILE ? 1024 : RLIM_INFINITY;
      const rlim_t most = std::max(needed, given.rlim_max);
      const rlimit lifted{most, most};
      // Where root may not lift a limit, running into it is an error like any other.
      setrlimit(resource, &lifted);
    }
  }

  uid_t uid_ = getuid();
  gid_t gid_ = getgid();
  mode_t umask_ = umask(022);
  sigset_t blocked_{};
  sighandler_t onChild_ = SIG_DFL;
  std::map<int, rlimit> limits_;
  List environment_;
};

}  // namespace caller

using caller::Caller;

// =================================================================================================
namespace settings {

constexpr const char *kInstalledProgram = "/usr/local/sbin/shellnod-gate";

struct Folders {
  string etc = "/etc/shellnod";
  string var = "/var/lib/shellnod";
  bool installed = true;

  string settings() const { return etc + "/gate.conf"; }
  string identity() const { return etc + "/identity"; }
  string rules() const { return etc + "/sshd.conf"; }
  string state() const { return var + "/state"; }
  string ledger() const { return var + "/ledger"; }
  string released() const { return var + "/released"; }
  string queue() const { return var + "/queue/"; }
  string connections() const { return var + "/connections/"; }
  string sshdAnswers() const { return var + "/sshd/"; }

  bool hasEnrollmentFiles() const {
    return sys::exists(identity()) || sys::exists(state()) || sys::exists(rules());
  }

  // A folder given with --dir is the caller's own, and is nobody else's concern.
  void requireRootOnly(const string &path) const {
    if (!installed || !sys::exists(path)) return;
    if (const auto loose = sys::looseLink(path, 0)) {
      throw Refusal(*loose + " must belong to root and be writable by root alone");
    }
  }

  string readTrusted(const string &path) const {
    requireRootOnly(path);
    const auto content = sys::readFile(path);
    if (!content) throw Refusal("cannot read " + path + ", which `shellnod-gate enroll` writes");
    return *content;
  }
};

struct Url {
  string whole;
  string user;
  string host;
  string port;
  string path;
};

// `scheme` is the only one allowed, and may be left out.
Url parseUrl(const string &typed, const string &scheme) {
  const string prefix = scheme + "://";
  string rest = text::trim(typed);
  if (text::startsWith(text::lower(rest), prefix)) rest.erase(0, prefix.size());
  if (text::contains(rest, "://")) throw Refusal("the address must start with " + prefix);
  rest.erase(rest.find_last_not_of('/') + 1);

  char *user = nullptr, *host = nullptr, *port = nullptr, *path = nullptr;
  const bool parsed = OSSL_HTTP_parse_url((prefix + rest).c_str(), nullptr, &user, &host, &port,
                                          nullptr, &path, nullptr, nullptr) == 1;
  const auto take = [](char *part) {
    string copy = part == nullptr ? "" : part;
    OPENSSL_free(part);
    return copy;
  };
  Url url{prefix + rest, take(user), take(host), take(port), take(path)};
  if (!parsed || url.host.empty() || text::printable(rest).find_first_of(" ?#") != string::npos) {
    throw Refusal("the address must look like " + prefix + "host or " + prefix + "host:port");
  }
  if (url.path == "/") url.path.clear();
  return url;
}

struct UnattendedKey {
  string user;
  string digest;
  size_t line;
};

struct Settings {
  Url url;
  optional<Url> proxy;
  string caFile;
  string sshdConfig;
  bool externalKeysUnrestricted = false;
  vector<UnattendedKey> unattended;
  // The first error in the file, if any. While it is set, the gate does not contact the service.
  string fault;
};

UnattendedKey parseUnattended(const string &value, size_t line) {
  const size_t mark = text::lower(value).rfind("sha256:");
  if (mark != string::npos) {
    UnattendedKey key{text::trim(value.substr(0, mark)),
                      crypto::unbase64(text::trim(value.substr(mark + 7))), line};
    if (!key.user.empty() && key.digest.size() == SHA256_DIGEST_LENGTH) return key;
  }
  throw Refusal("write a user, then only the SHA256: fingerprint that `ssh-keygen -lf KEY` shows");
}

bool parseYesNo(const string &value) {
  if (text::isOneOf(text::lower(value), {"yes", "true"})) return true;
  if (text::isOneOf(text::lower(value), {"no", "false"})) return false;
  throw Refusal("write yes or no");
}

string parsePath(const string &value) {
  if (!text::startsWith(value, "/")) throw Refusal("write a path that starts with /");
  return value;
}

// Removes byte order marks, and converts line ends to LF and other whitespace to spaces.
string normalizeWhitespace(string file) {
  for (const char *lineEnd : {"\r\n", "\r"}) file = text::replace(file, lineEnd, "\n");
  for (const char *space : {"\t", "\u00a0"}) file = text::replace(file, space, " ");
  return text::replace(file, "\ufeff", "");
}

// Returns the key in snake_case, and the value without quotes or a trailing comment.
std::pair<string, string> parseLine(const string &line) {
  const auto [key, rest] = text::cut(line.substr(0, line.find(" #")), "=");
  string value = text::trim(rest);
  if (value.size() > 1 && value.front() == value.back() && (value[0] == '"' || value[0] == '\'')) {
    value = value.substr(1, value.size() - 2);
  }
  return {text::join(text::split(text::lower(key), " -_"), "_"), value};
}

void apply(Settings &into, const string &key, const string &value, size_t line) {
  if (key == "url") {
    into.url = parseUrl(value, "https");
  } else if (key == "proxy") {
    into.proxy = parseUrl(value, "http");
  } else if (key == "ca_file") {
    into.caFile = parsePath(value);
  } else if (key == "sshd_config") {
    into.sshdConfig = parsePath(value);
  } else if (key == "external_keys_unrestricted") {
    into.externalKeysUnrestricted = parseYesNo(value);
  } else if (key == "unattended") {
    into.unattended.push_back(parseUnattended(value, line));
  } else {
    throw Refusal(
        "write `name = value`, where the name is url, proxy, ca_file, sshd_config, unattended or "
        "external_keys_unrestricted");
  }
}

// Reports the first error in `fault`. Valid lines still apply, because a login may depend on
// sshd_config or external_keys_unrestricted to reach the prompt.
Settings parseSettings(const string &file) {
  Settings parsed;
  std::map<string, string> firstValues;
  if (file.find('\0') != string::npos) parsed.fault = "gate.conf is not saved as UTF-8 text";
  for (const auto &line : text::statements(normalizeWhitespace(file))) {
    const auto [key, value] = parseLine(line.content);
    try {
      if (key != "unattended" && firstValues.emplace(key, value).first->second != value) {
        throw Refusal(key + " already has another value");
      }
      apply(parsed, key, value, line.number);
    } catch (const Refusal &error) {
      if (key == "external_keys_unrestricted") parsed.externalKeysUnrestricted = false;
      if (!parsed.fault.empty()) continue;
      parsed.fault = "gate.conf, line " + to_string(line.number) + ": " + error.what();
    }
  }
  if (parsed.fault.empty() && parsed.url.host.empty()) parsed.fault = "gate.conf names no url";
  return parsed;
}

// Reports errors in `fault` instead of throwing, so that an emergency key still works.
Settings load(const Folders &folders) {
  Settings loaded;
  try {
    loaded = parseSettings(folders.readTrusted(folders.settings()));
    folders.requireRootOnly(loaded.caFile);
  } catch (const Refusal &error) {
    loaded.fault = error.what();
  }
  if (!loaded.fault.empty()) loaded.unattended.clear();
  if (loaded.sshdConfig.empty()) {
    loaded.sshdConfig = (folders.installed ? "/etc/ssh" : folders.etc) + "/sshd_config";
  }
  return loaded;
}

Fields loadIdentity(const Folders &folders) {
  const auto identity = fields::unseal(folders.readTrusted(folders.identity()));
  if (!identity) throw Refusal(folders.identity() + " is damaged; enroll this server again");
  return *identity;
}

}  // namespace settings

using settings::Folders;
using settings::Settings;

// =================================================================================================
namespace https {

constexpr size_t kMaxAnswerBytes = 1 << 20;

string bareHost(const settings::Url &url) { return text::join(text::split(url.host, "[]"), ""); }

[[noreturn]] void fail(const string &what) {
  const char *detail = "";
  const char *reason = ERR_reason_error_string(ERR_peek_error_data(&detail, nullptr));
  throw Refusal(reason == nullptr ? what : text::trim(what + ": " + reason + " " + detail));
}

sys::Fd dial(const settings::Url &url) {
  addrinfo wanted{};
  wanted.ai_socktype = SOCK_STREAM;
  addrinfo *first = nullptr;
  if (const int error = getaddrinfo(bareHost(url).c_str(), url.port.c_str(), &wanted, &first)) {
    throw Refusal(url.host + ": " + gai_strerror(error));
  }
  const Owned<addrinfo> addresses(first, freeaddrinfo);
  for (const addrinfo *each = first; each != nullptr; each = each->ai_next) {
    sys::Fd line(socket(each->ai_family, SOCK_STREAM, 0));
    // One dead address, often the IPv6 one, must leave time for the next.
    const timeval patience{each->ai_next == nullptr ? 30 : 1, 500000};
    const int on = 1;
    setsockopt(line.get(), SOL_SOCKET, SO_SNDTIMEO, &patience, sizeof patience);
    setsockopt(line.get(), IPPROTO_TCP, TCP_NODELAY, &on, sizeof on);
    if (connect(line.get(), each->ai_addr, each->ai_addrlen) == 0) return line;
  }
  throw Refusal(url.host + ":" + url.port + ": " + strerror(errno));
}

// Every call blocks. The parent process keeps the time, and kills this one when it is up.
class Client {
 public:
  Client(Settings settings, string secret)
      : settings_(std::move(settings)), secret_(std::move(secret)) {
    if (!context_) fail("cannot start TLS");
    SSL_CTX_set_min_proto_version(context_.get(), TLS1_2_VERSION);
    SSL_CTX_set_verify(context_.get(), SSL_VERIFY_PEER, nullptr);
    if (settings_.caFile.empty()) {
      SSL_CTX_set_default_verify_dir(context_.get());
    } else if (SSL_CTX_load_verify_file(context_.get(), settings_.caFile.c_str()) != 1) {
      throw Refusal(settings_.caFile + " holds no PEM certificate");
    }
  }

  void connect() {
    const bool usesSystemCas = settings_.caFile.empty();
    long verifyResult = handshake();
    // Parsing the system's CA bundle takes longer than the rest of a login, so it is the fallback.
    if (verifyResult != X509_V_OK && usesSystemCas) {
      SSL_CTX_set_default_verify_file(context_.get());
      verifyResult = handshake();
    }
    if (verifyResult == X509_V_OK) return;
    throw Refusal("the certificate of " + settings_.url.host +
                  " is not trusted: " + X509_verify_cert_error_string(verifyResult) +
                  (usesSystemCas ? "; for a private CA, enroll with --ca-file" : ""));
  }

  string post(const string &route, const string &body) {
    if (!tls_) connect();
    const Owned<OSSL_HTTP_REQ_CTX> owner(OSSL_HTTP_REQ_CTX_new(tls_.get(), tls_.get(), 0),
                                         OSSL_HTTP_REQ_CTX_free);
    OSSL_HTTP_REQ_CTX *request = owner.get();
    const Owned<BIO> content(BIO_new_mem_buf(body.data(), static_cast<int>(body.size())),
                             BIO_free_all);
    const auto addHeader = [&](const char *name, const string &value) {
      return OSSL_HTTP_REQ_CTX_add1_header(request, name, value.c_str()) == 1;
    };
    const string path = settings_.url.path + "/gate/v1/" + route;
    if (OSSL_HTTP_set1_request(request, path.c_str(), nullptr, "text/plain", content.get(), nullptr,
                               0, kMaxAnswerBytes, 0, 1) != 1 ||
        !addHeader("Host", settings_.url.host + ":" + settings_.url.port) ||
        (!secret_.empty() && !addHeader("Authorization", "Bearer " + secret_)) ||
        OSSL_HTTP_REQ_CTX_exchange(request) == nullptr) {
      fail("no answer from " + settings_.url.host);
    }
    const size_t announced = OSSL_HTTP_REQ_CTX_get_resp_len(request);
    string answer = readBody(announced == 0 ? kMaxAnswerBytes : announced);
    if (announced == 0 || OSSL_HTTP_is_alive(request) == 0) tls_.reset();
    return answer;
  }

 private:
  // Returns OpenSSL's verdict on the certificate. The connection is kept only if that is good.
  long handshake() {
    ERR_clear_error();
    socket_ = dial(settings_.proxy.value_or(settings_.url));
    Owned<BIO> tls(BIO_new_ssl(context_.get(), 1), BIO_free_all);
    SSL *ssl = nullptr;
    if (!tls || BIO_get_ssl(tls.get(), &ssl) != 1) fail("cannot start TLS");
    BIO_push(tls.get(), BIO_new_socket(socket_.get(), BIO_NOCLOSE));
    if (settings_.proxy) tunnel(BIO_next(tls.get()), *settings_.proxy);

    string host = bareHost(settings_.url);
    if (X509_VERIFY_PARAM_set1_ip_asc(SSL_get0_param(ssl), host.c_str()) != 1 &&
        (SSL_set1_host(ssl, host.c_str()) != 1 ||
         SSL_set_tlsext_host_name(ssl, host.data()) != 1)) {
      fail("cannot use the name " + host);
    }
    if (BIO_do_handshake(tls.get()) == 1) {
      tls_ = std::move(tls);
    } else if (SSL_get_verify_result(ssl) == X509_V_OK) {
      fail("no TLS at " + host + ":" + settings_.url.port);
    }
    return SSL_get_verify_result(ssl);
  }

  void tunnel(BIO *plain, const settings::Url &proxy) const {
    const auto [user, password] = text::cut(proxy.user, ":");
    if (OSSL_HTTP_proxy_connect(plain, settings_.url.host.c_str(), settings_.url.port.c_str(),
                                user.empty() ? nullptr : user.c_str(), password.c_str(), 0, nullptr,
                                nullptr) != 1) {
      fail("the proxy " + proxy.host + " opened no tunnel");
    }
  }

  string readBody(size_t size) {
    string body;
    std::array<char, 4096> chunk{};
    for (size_t count = 0; body.size() < size; body.append(chunk.data(), count)) {
      const size_t wanted = std::min(chunk.size(), size - body.size());
      if (BIO_read_ex(tls_.get(), chunk.data(), wanted, &count) != 1) break;
    }
    return body;
  }

  Settings settings_;
  string secret_;
  Owned<SSL_CTX> context_{SSL_CTX_new(TLS_client_method()), SSL_CTX_free};
  sys::Fd socket_;
  Owned<BIO> tls_{nullptr, BIO_free_all};
};

}  // namespace https

// =================================================================================================
namespace courier {

// Ends each message between parent and child. Fields::lines never writes one.
constexpr char kEnd = '\0';

Fields failure(const string &cause) {
  return {{"result", "error"}, {"message", "the service is unreachable (" + cause + ")"}};
}

// Neither root nor the user who logs in, who could otherwise trace the child or kill it.
void dropRights(uid_t loggingIn) {
  if (geteuid() != 0) return;
  for (const char *name : {"sshd", "nobody"}) {
    const auto user = users::named(name);
    if (!user || user->uid == 0 || user->uid == loggingIn) continue;
    sys::require(setgroups(0, nullptr) == 0, "leave root's groups");
    users::become(user->uid, user->gid);
    prctl(PR_SET_DUMPABLE, 0);
    return;
  }
  throw Refusal("there is no account called sshd or nobody to use the network as");
}

// The child's whole life. It connects at once, while its parent still prepares the first request.
void serve(int channel, const Settings &settings, const string &secret, uid_t loggingIn) {
  const auto answer = [&](const Fields &with) {
    sys::writeAll(channel, fields::seal(with) + kEnd);
  };
  try {
    sys::closeAllBut({channel, STDERR_FILENO});
    // The resolver's default of 5 s would never get as far as the second name server.
    setenv("RES_OPTIONS", "timeout:1", 1);
    // Skips registering the legacy cipher names. TLS fetches its ciphers from the provider.
    OPENSSL_init_ssl(OPENSSL_INIT_NO_ADD_ALL_CIPHERS, nullptr);
    https::Client client(settings, secret);
    dropRights(loggingIn);
    prctl(PR_SET_PDEATHSIG, SIGKILL);
    client.connect();
    for (string request; sys::readMore(channel, request);) {
      if (request.back() != kEnd) continue;
      request.pop_back();
      const auto [route, body] = text::cut(std::exchange(request, ""), "\n");
      const auto reply = fields::unseal(client.post(route, body));
      if (!reply) throw Refusal("what answers at " + settings.url.host + " is not Shellnod");
      answer(*reply);
    }
  } catch (const Refusal &problem) {
    answer(failure(problem.what()));
  }
}

// Carries one request at a time, and starts a new child after any failure.
class Courier {
 public:
  Courier(Settings settings, string secret, uid_t loggingIn)
      : settings_(std::move(settings)), secret_(std::move(secret)), loggingIn_(loggingIn) {
    start();
  }

  bool busy() const { return deadline_.has_value(); }

  int descriptor() const { return busy() ? channel_.get() : -1; }

  // Gives up on the request before it, if that is still under way.
  void send(const string &route, const Fields &request, int patienceMs) {
    if (busy() || !child_) start();
    deadline_ = sys::uptimeMs() + patienceMs;
    received_.clear();
    // Never blocks: the child may be stuck connecting, and the socket holds the largest request.
    const string message = route + "\n" + request.lines() + kEnd;
    ::send(channel_.get(), message.data(), message.size(), MSG_DONTWAIT | MSG_NOSIGNAL);
  }

  // The answer or the failure, or nothing while the request is under way.
  optional<Fields> collect(int waitMs = 0) {
    if (!deadline_) return nullopt;
    auto answer = child_ ? receive(waitMs) : failure(whyNotStarted_);
    if (!answer && sys::uptimeMs() >= *deadline_) answer = failure("no answer in time");
    if (answer) deadline_.reset();
    if (answer && (*answer)["result"] != "ok") child_.reset();
    return answer;
  }

  Fields await() {
    for (;;) {
      if (const auto answer = collect(50)) return *answer;
    }
  }

 private:
  void start() {
    child_.reset();
    try {
      if (!settings_.fault.empty()) throw Refusal(settings_.fault);
      auto ends = sys::channel();
      child_.emplace([&] { serve(ends.second.get(), settings_, secret_, loggingIn_); });
      channel_ = std::move(ends.first);
    } catch (const Refusal &problem) {
      whyNotStarted_ = problem.what();
    }
  }

  optional<Fields> receive(int waitMs) {
    while (sys::readable(channel_.get(), waitMs)) {
      bool more = false;
      succeeds([&] { more = sys::readMore(channel_.get(), received_); });
      if (more && received_.back() != kEnd) continue;
      const auto answer = fields::unseal(received_.substr(0, received_.size() - 1));
      return answer.value_or(failure("the network process ended"));
    }
    return nullopt;
  }

  Settings settings_;
  string secret_;
  uid_t loggingIn_;
  sys::Fd channel_;
  optional<sys::Child> child_;
  optional<int64_t> deadline_;
  string received_;
  string whyNotStarted_;
};

}  // namespace courier

// =================================================================================================
namespace net {

// IPv4 is held as ::ffff:a.b.c.d.
using Address = in6_addr;

optional<Address> parseAddress(const string &written) {
  const string asV6 = text::contains(written, ":") ? written : "::ffff:" + written;
  Address address{};
  if (inet_pton(AF_INET6, asV6.c_str(), &address) != 1) return nullopt;
  return address;
}

string show(const Address &address) {
  std::array<char, INET6_ADDRSTRLEN> written{};
  inet_ntop(AF_INET6, &address, written.data(), written.size());
  return written.data() + (IN6_IS_ADDR_V4MAPPED(&address) ? strlen("::ffff:") : 0);
}

// `network` is one address, or CIDR.
bool isWithin(const Address &address, const string &network) {
  const auto [base, length] = text::cut(network, "/");
  const auto start = parseAddress(base);
  const int64_t most = text::contains(base, ":") ? 128 : 32;
  const auto bits = length.empty() ? most : text::number(length);
  if (!start || !bits || *bits > most || (most == 32) != IN6_IS_ADDR_V4MAPPED(&address)) {
    return false;
  }
  Address masked = address;
  for (int64_t bit = 128 - most + *bits; bit < 128; ++bit) {
    masked.s6_addr[bit / 8] &= ~(0x80U >> bit % 8);
  }
  return IN6_ARE_ADDR_EQUAL(&masked, &*start);
}

struct End {
  Address address;
  uint16_t port;
};

struct Link {
  End client;
  End server;
};

optional<End> endOf(const optional<Address> &address, const optional<int64_t> &port) {
  if (!address || !port) return nullopt;
  return End{*address, static_cast<uint16_t>(*port)};
}

optional<Link> linkOf(const optional<End> &client, const optional<End> &server) {
  if (!client || !server) return nullopt;
  return Link{*client, *server};
}

optional<Link> parseSshConnection(const string &value) {
  const List words = text::split(value);
  if (words.size() != 4) return nullopt;
  return linkOf(endOf(parseAddress(words[0]), text::number(words[1])),
                endOf(parseAddress(words[2]), text::number(words[3])));
}

// The inode of the established TCP socket with exactly these ends. See sock_diag(7).
optional<string> socketOf(const Link &link) {
  struct {
    nlmsghdr header;
    inet_diag_req_v2 body;
  } question{{sizeof question, SOCK_DIAG_BY_FAMILY, NLM_F_REQUEST, 0, 0},
             {AF_INET6, IPPROTO_TCP, 0, 0, ~0U, {}}};
  inet_diag_sockid &id = question.body.id;
  id.idiag_sport = htons(link.server.port);
  id.idiag_dport = htons(link.client.port);
  memcpy(id.idiag_src, &link.server.address, sizeof id.idiag_src);
  memcpy(id.idiag_dst, &link.client.address, sizeof id.idiag_dst);
  id.idiag_cookie[0] = id.idiag_cookie[1] = INET_DIAG_NOCOOKIE;

  struct {
    nlmsghdr header;
    inet_diag_msg body;
  } answer{};
  const sys::Fd kernel(socket(AF_NETLINK, SOCK_DGRAM | SOCK_CLOEXEC, NETLINK_SOCK_DIAG));
  if (send(kernel.get(), &question, sizeof question, 0) < 0 ||
      recv(kernel.get(), &answer, sizeof answer, MSG_DONTWAIT) != sizeof answer ||
      answer.header.nlmsg_type != SOCK_DIAG_BY_FAMILY ||
      answer.body.idiag_state != TCP_ESTABLISHED) {
    return nullopt;
  }
  return to_string(answer.body.idiag_inode);
}

// /proc writes an address as 32-bit words in the machine's own byte order.
optional<End> parseTableEnd(const string &column) {
  const auto [digits, port] = text::cut(column, ":");
  Address address{};
  address.s6_addr16[5] = 0xffff;
  const size_t words = std::min<size_t>(digits.size() / 8, 4);
  for (size_t word = 0; word < words; ++word) {
    address.s6_addr32[4 - words + word] = text::number(digits.substr(word * 8, 8), 16).value_or(0);
  }
  return endOf(address, text::number(port, 16));
}

// Looks through every TCP socket of the machine, which is slow on a busy one.
optional<Link> linkAmong(const List &inodes) {
  for (const char *table : {"/proc/net/tcp", "/proc/net/tcp6"}) {
    for (const string &row : text::split(sys::readFile(table).value_or(""), "\n")) {
      const List columns = text::split(row);
      if (columns.size() > 9 && text::isOneOf(columns[9], inodes)) {
        return linkOf(parseTableEnd(columns[2]), parseTableEnd(columns[1]));
      }
    }
  }
  return nullopt;
}

}  // namespace net

// =================================================================================================
namespace connection {

struct Process {
  string pid;
  string name;
  string parent;
  string started;

  string file(const string &entry) const { return "/proc/" + pid + "/" + entry; }
};

optional<Process> process(const string &pid) {
  string stat;
  succeeds([&] { stat = sys::readFile("/proc/" + pid + "/stat").value_or(""); });
  const size_t open = stat.find('('), close = stat.rfind(')');
  if (close == string::npos) return nullopt;
  const List rest = text::split(stat.substr(close + 1));
  return Process{pid, stat.substr(open + 1, close - open - 1), rest.at(1), rest.at(19)};
}

// Never the same for two processes, also across reboots.
string uniqueName(const Process &process) {
  static const string kBoot = sys::readFile("/proc/sys/kernel/random/boot_id").value_or("");
  return process.pid + "-" + process.started + "-" + text::trim(kBoot);
}

// A user can give a process any name, but can neither make it root's nor change its program. Only
// in a container that denies root CAP_SYS_PTRACE is the program hidden, and then so are its
// sockets.
bool isSshd(const Process &process) {
  const List names{"sshd", "sshd-session"};
  if (!text::isOneOf(process.name, names)) return false;
  const string status = sys::readFile(process.file("status")).value_or("");
  if (!text::contains(status, "\nUid:\t" + to_string(geteuid()) + "\t")) return false;
  const string program = text::replace(sys::linkTarget(process.file("exe")), " (deleted)", "");
  return program.empty() || text::isOneOf(text::baseName(program), names);
}

List socketsOf(const Process &process) {
  List inodes;
  for (const string &fd : sys::namesIn(process.file("fd"))) {
    const List target = text::split(sys::linkTarget(process.file("fd/" + fd)), "[]");
    if (target.size() == 2 && target[0] == "socket:") inodes.push_back(target[1]);
  }
  return inodes;
}

struct Connection {
  Process sshd;
  optional<net::Link> link;

  string address() const { return link ? net::show(link->client.address) : "unknown"; }
};

// SSH_CONNECTION is only a hint. It counts if sshd really holds that socket.
optional<net::Link> trueLink(const Process &sshd, const Caller &caller) {
  const List sockets = socketsOf(sshd);
  const auto claimed = net::parseSshConnection(caller.variable("SSH_CONNECTION").value_or(""));
  if (claimed && text::isOneOf(net::socketOf(*claimed).value_or(""), sockets)) return claimed;
  return net::linkAmong(sockets);
}

optional<Connection> find(const Caller &caller) {
  for (auto above = process(to_string(getppid())); above; above = process(above->parent)) {
    if (isSshd(*above)) return Connection{*above, trueLink(*above, caller)};
  }
  return nullopt;
}

Connection require(const Caller &caller) {
  const auto found = find(caller);
  if (!found) throw Refusal("this is not an SSH login; `shellnod-gate --help` lists the commands");
  return *found;
}

}  // namespace connection

using connection::Connection;

// =================================================================================================
namespace sshd {

struct Directive {
  string file;
  size_t line;
  string keyword;
  string value;
  // The criteria of the Match block that it stands in, if any.
  string match;

  string place() const { return file + ", line " + to_string(line); }
};

List includedBy(const Directive &directive) {
  List files;
  if (directive.keyword != "include") return files;
  const string value = directive.value.substr(0, directive.value.find(" #"));
  for (const string &pattern : text::split(value, value[0] == '"' ? "\"" : text::kBlank)) {
    const List found = sys::expand(pattern[0] == '/' ? pattern : "/etc/ssh/" + pattern);
    files.insert(files.end(), found.begin(), found.end());
  }
  return files;
}

void readInto(vector<Directive> &all, const string &file, string match, int depthLeft) {
  for (const auto &line : text::statements(sys::readFile(file).value_or(""))) {
    auto [word, value] = text::cut(line.content, " \t=");
    value.erase(0, value.find_first_not_of(" \t="));
    const string keyword = text::lower(word);
    if (keyword == "match")
      match = text::lower(text::cut(value, " \t").first) == "all" ? "" : value;
    const Directive directive{file, line.number, keyword, value, match};
    all.push_back(directive);
    if (depthLeft == 0) continue;
    for (const string &inner : includedBy(directive)) readInto(all, inner, match, depthLeft - 1);
  }
}

// Every line of sshd's settings, to tell where something is set. What it means is asked of sshd.
vector<Directive> directives(const string &configFile) {
  vector<Directive> all;
  readInto(all, configFile, "", 8);
  return all;
}

bool dependsOnOrigin(const Directive &directive) {
  return text::anyMatches({"address", "host", "localaddress", "localport", "rdomain"},
                          text::split(text::lower(directive.match), " \t="));
}

bool dependsOnGroups(const Directive &directive) {
  return text::contains(text::lower(directive.match), "group");
}

// What is needed to ask sshd about one connection.
struct Question {
  string configFile;
  List options;
  optional<net::Link> link;
};

// Asks about the sshd that took this connection, whose listener shows its options in its title:
// "sshd: /usr/sbin/sshd -D -f /etc/ssh/other [listener] 0 of 10-100 startups".
Question about(const Connection &connection, const Settings &settings) {
  Question question{settings.sshdConfig, {}, connection.link};
  auto above = connection::process(connection.sshd.parent);
  for (; above && connection::isSshd(*above); above = connection::process(above->parent)) {
    const string title = sys::readFile(above->file("cmdline")).value_or("");
    const size_t end = title.find(" [listener]");
    if (end == string::npos) continue;
    for (const string &option :
         text::split(text::replace(title.substr(0, end), " -", "\n"), "\n")) {
      const string value = text::trim(option.substr(1));
      if (option[0] == 'f' && text::startsWith(value, "/")) question.configFile = value;
      if (option[0] == 'o' || option[0] == 'h') {
        question.options.insert(question.options.end(), {string{'-', option[0]}, value});
      }
    }
  }
  return question;
}

Fields run(const List &arguments) {
  const string program = sys::firstExisting({"/usr/sbin/sshd", "/usr/local/sbin/sshd"});
  auto ends = sys::channel();
  sys::Child child([&] {
    dup2(sys::openFile("/dev/null", O_RDONLY).get(), STDIN_FILENO);
    dup2(ends.second.get(), STDOUT_FILENO);
    dup2(ends.second.get(), STDERR_FILENO);
    sys::exec(program, arguments, {});
  });
  ends.second = sys::Fd();
  const List lines = text::split(sys::readAll(ends.first.get()), "\r\n");
  if (!child.wait()) throw Refusal("`sshd -T` fails: " + (lines.empty() ? "no sshd" : lines[0]));
  Fields answer;
  for (const string &line : lines) {
    const auto [keyword, value] = text::cut(line, " ");
    answer.add(text::lower(keyword), text::trim(value));
  }
  return answer;
}

List argumentsFor(const Question &question, const User &user, bool withOrigin) {
  // An address that is set aside for examples stands for "anywhere".
  string origin = "host=192.0.2.1,addr=192.0.2.1,laddr=192.0.2.2,lport=22";
  if (withOrigin && question.link) {
    const auto &[client, server] = *question.link;
    origin = "host=" + net::show(client.address) + ",addr=" + net::show(client.address) +
             ",laddr=" + net::show(server.address) + ",lport=" + to_string(server.port);
  }
  List arguments{"sshd", "-T", "-f", question.configFile, "-C", "user=" + user.name + "," + origin};
  arguments.insert(arguments.end(), question.options.begin(), question.options.end());
  return arguments;
}

string answerFile(const Folders &folders, const string &userName) {
  return folders.sshdAnswers() + text::hex(userName);
}

// Returns the settings that sshd applies to `user`. `sshd -T` takes as long as the rest of a login,
// so its output is cached until one of its inputs changes.
Fields querySettings(const User &user, const Question &question, const Folders &folders) {
  const vector<Directive> all = directives(question.configFile);
  const List arguments =
      argumentsFor(question, user, std::any_of(all.begin(), all.end(), dependsOnOrigin));
  string inputs = text::join(arguments, " ");
  // The group lookup goes through NSS, which may query a directory server.
  if (std::any_of(all.begin(), all.end(), dependsOnGroups)) {
    for (const gid_t group : users::groupsOf(user)) inputs += " " + to_string(group);
  }
  for (const Directive &each : all)
    inputs += "\n" + each.file + " " + each.keyword + " " + each.value;
  // Not hashed: SHA-256 would initialize OpenSSL in this process too, raising peak memory.
  const string cacheKey = text::hex(inputs);

  const auto cached = fields::load(answerFile(folders, user.name));
  if (cached && (*cached)["cache_key"] == cacheKey) return *cached;
  // `sshd -T` fails without this directory, which systemd creates only while sshd is running. With
  // socket activation, that is not before the first connection.
  if (folders.installed) mkdir("/run/sshd", 0755);
  Fields config = run(arguments);
  config.add("cache_key", cacheKey);
  for (const Directive &each : all) {
    // `sshd -T` always prints yes for this keyword, because the gate's sshd.conf sets it.
    if (each.keyword != "exposeauthinfo" || each.file == folders.rules()) continue;
    config.add("exposeauthinfo_unguarded", text::lower(each.value));
  }
  succeeds([&] { fields::store(answerFile(folders, user.name), config); });
  return config;
}

// A mistake in sshd_config does not stop the sshd that is running, so it must not stop the admin
// who comes to mend it. The last good answer describes that sshd.
Fields settingsInEffect(const User &user, const Question &question, const Folders &folders) {
  try {
    return querySettings(user, question, folders);
  } catch (const Refusal &) {
    if (const auto kept = fields::load(answerFile(folders, user.name))) return *kept;
    throw;
  }
}

bool isSet(const Fields &config, string_view keyword) {
  return config.has(keyword) && text::lower(config[keyword]) != "none";
}

// The existing files that AuthorizedKeysFile or AuthorizedPrincipalsFile names for a user.
List filesOf(const User &user, const Fields &config, string_view keyword) {
  List files;
  if (!isSet(config, keyword)) return files;
  for (const string &pattern : text::split(config[keyword])) {
    std::map<char, string> tokens{
        {'%', "%"}, {'h', user.home}, {'u', user.name}, {'U', to_string(user.uid)}};
    string path;
    for (size_t at = 0; at < pattern.size(); ++at) {
      path += pattern[at] == '%' ? tokens[pattern[++at]] : string(1, pattern[at]);
    }
    if (path[0] != '/') path.insert(0, user.home + "/");
    const List found =
        users::readAs(user, [&] { return sys::exists(path) ? List{path} : sys::expand(path); });
    files.insert(files.end(), found.begin(), found.end());
  }
  return files;
}

}  // namespace sshd

// =================================================================================================
namespace pam {

string howToAdd() {
  return string("set `UsePAM yes`, and make this the first session line of /etc/pam.d/sshd: ") +
         "`session requisite pam_exec.so quiet type=open_session " + settings::kInstalledProgram +
         " pam`";
}

string fileOf(const string &service) {
  return service[0] == '/' ? service : "/etc/pam.d/" + service;
}

// Empty when sshd does not use PAM.
string serviceOf(const Fields &config) {
  if (config["usepam"] != "yes") return "";
  return config.has("pamservicename") ? config["pamservicename"] : "sshd";
}

struct Step {
  string control;
  string module;
  List arguments;
};

// Returns the lines of `service` whose module type is `type`, with its includes expanded.
vector<Step> readSteps(const string &service, const string &type, int maxDepth = 8) {
  vector<Step> steps;
  if (service.empty() || maxDepth == 0) return steps;
  const auto includeService = [&](const string &name) {
    for (const Step &step : readSteps(name, type, maxDepth - 1)) steps.push_back(step);
  };
  const string file = text::replace(sys::readFile(fileOf(service)).value_or(""), "\\\n", " ");
  for (const auto &line : text::statements(file)) {
    List words = text::split(text::cut(line.content, "#").first);
    if (words.size() > 1 && words[0] == "@include") includeService(words[1]);
    // A control in brackets may hold spaces.
    while (words.size() > 2 && words[1].front() == '[' && words[1].back() != ']') {
      words[1] += words[2];
      words.erase(words.begin() + 2);
    }
    if (words.size() < 3 || !text::isOneOf(text::lower(words[0]), {type, "-" + type})) continue;
    const string control = text::lower(words[1]);
    if (control == "include" || control == "substack") {
      includeService(words[2]);
    } else {
      steps.push_back({control, text::baseName(words[2]), {words.begin() + 3, words.end()}});
    }
  }
  return steps;
}

// The gate's line must come first, since an earlier one could skip it.
bool runsGate(const Fields &config) {
  const vector<Step> steps = readSteps(serviceOf(config), "session");
  if (steps.empty()) return false;
  const Step &first = steps.front();
  List command = first.arguments;
  while (!command.empty() &&
         text::isOneOf(command[0], {"quiet", "quiet_log", "type=open_session"})) {
    command.erase(command.begin());
  }
  return text::isOneOf(first.control, {"requisite", "required"}) && first.module == "pam_exec.so" &&
         command == List{settings::kInstalledProgram, "pam"};
}

// Whether a module, such as LDAP's or Kerberos's, may accept a user who has no password in shadow.
bool hasExternalAuth(const Fields &config) {
  const List localModules{"pam_unix.so", "pam_deny.so",      "pam_permit.so",  "pam_env.so",
                          "pam_cap.so",  "pam_faildelay.so", "pam_faillock.so"};
  const vector<Step> steps = readSteps(serviceOf(config), "auth");
  return std::any_of(steps.begin(), steps.end(),
                     [&](const Step &step) { return !text::isOneOf(step.module, localModules); });
}

// The files that one pam_motd line shows. See pam_motd(8).
List motdFiles(const Step &step) {
  Fields options;
  for (const string &argument : step.arguments) {
    const auto [name, value] = text::cut(argument, "=");
    options.add(name, value);
  }
  if (!options.has("motd") && !options.has("motd_dir")) {
    options = {{"motd", "/etc/motd:/run/motd:/usr/lib/motd"},
               {"motd_dir", "/etc/motd.d:/run/motd.d:/usr/lib/motd.d"}};
  }
  std::map<string, string> folderByName;
  for (const string &folder : text::split(options["motd_dir"], ":")) {
    for (const string &name : sys::namesIn(folder)) folderByName.emplace(name, folder + "/");
  }
  List files{sys::firstExisting(text::split(options["motd"], ":"))};
  for (const auto &[name, folder] : folderByName) files.push_back(folder + name);
  return files;
}

}  // namespace pam

// =================================================================================================
namespace rules {

constexpr string_view kMatch = "Match User *";
constexpr string_view kReturning = "# Guarded by PAM until sshd reloads: ";

// sshd never asks a forced command about tunnels or forwarding, so they are closed.
const vector<Fields::Pair> &besideTheCommand() {
  static const vector<Fields::Pair> kRules{{"ExposeAuthInfo", "yes"},
                                           {"DisableForwarding", "yes"},
                                           {"AllowAgentForwarding", "no"},
                                           {"X11Forwarding", "no"},
                                           {"PermitTunnel", "no"}};
  return kRules;
}

// Without `exec`, some shells would turn the session's death by signal into an exit status.
string forcedCommand(const Folders &folders) {
  if (folders.installed) return string("exec ") + settings::kInstalledProgram;
  return "exec " + text::shellQuoted(sys::linkTarget("/proc/self/exe")) + " --dir " +
         text::shellQuoted(folders.etc);
}

// The accounts that PAM guards. sshd and the gate read them from one file, so they cannot disagree.
struct ConnectionGuarded {
  std::set<string> named;
  // Back under the forced command on disk, but maybe not yet in the running sshd.
  std::set<string> returning;
};

ConnectionGuarded read(const Folders &folders) {
  ConnectionGuarded accounts;
  bool whole = false;
  for (const string &line : text::split(sys::readFile(folders.rules()).value_or(""), "\r\n")) {
    if (text::startsWith(line, kReturning))
      accounts.returning.insert(line.substr(kReturning.size()));
    if (!text::startsWith(line, kMatch)) continue;
    const List names = text::split(line.substr(kMatch.size()), ",! ");
    accounts.named.insert(names.begin(), names.end());
    whole = true;
  }
  if (!whole) throw Refusal(folders.rules() + " is missing or damaged; delete it and enroll again");
  return accounts;
}

void write(const Folders &folders, const ConnectionGuarded &accounts) {
  string file = "# Written by shellnod-gate. Change it with `shellnod-gate guard-connection`.\n";
  for (const string &name : accounts.returning) file += string(kReturning) + name + "\n";
  file += kMatch;
  for (const string &name : accounts.named) file += ",!" + name;
  file += "\n    ForceCommand " + forcedCommand(folders) + "\n";
  for (const auto &[keyword, value] : besideTheCommand()) {
    file += "    " + keyword + " " + value + "\n";
  }
  if (sys::readFile(folders.rules()) != file) sys::writeFile(folders.rules(), file, 0644);
}

// For when sshd has been reloaded. The file keeps its date, as sshd need not read it again.
void forgetReturning(const Folders &folders) {
  const auto before = sys::status(folders.rules());
  if (!before) return;
  const ConnectionGuarded accounts = read(folders);
  if (accounts.returning.empty()) return;
  write(folders, {accounts.named, {}});
  const std::array<timespec, 2> times{before->st_atim, before->st_mtim};
  utimensat(AT_FDCWD, folders.rules().c_str(), times.data(), 0);
}

}  // namespace rules

// =================================================================================================
namespace sshkey {

// Reads the length-prefixed strings of RFC 4251.
class Reader {
 public:
  explicit Reader(string_view bytes) : rest_(bytes) {}

  bool done() const { return rest_.empty(); }

  string_view take(uint64_t count) {
    if (count > rest_.size()) throw Refusal("an SSH key or certificate is malformed");
    const string_view taken = rest_.substr(0, count);
    rest_.remove_prefix(count);
    return taken;
  }

  string next() { return string(take(crypto::bigEndian(take(4)))); }

 private:
  string_view rest_;
};

List stringsIn(string_view bytes) {
  List strings;
  for (Reader reader(bytes); !reader.done();) strings.push_back(reader.next());
  return strings;
}

// sshd compares the numbers of two keys, and those may be written with leading zeros.
bool same(const string &blob, const string &otherBlob) {
  const auto parts = [](const string &bytes) {
    List found;
    succeeds([&] { found = stringsIn(bytes); });
    for (string &part : found) part.erase(0, part.find_first_not_of('\0'));
    if (!found.empty() && text::startsWith(found[0], "rsa-sha2-")) found[0] = "ssh-rsa";
    return found;
  };
  return !parts(blob).empty() && parts(blob) == parts(otherBlob);
}

// The options that a forced command takes out of sshd's hands, and those that tell lines apart.
struct Options {
  optional<string> command;
  bool userRc = true;
  bool pty = true;
  bool tunnels = true;
  bool certAuthority = false;
  optional<string> from;
  optional<string> expiry;
  optional<string> principals;
  // sshd may have passed over this line for a reason that the gate does not judge.
  bool doubtful = false;
};

void applyFlag(Options &options, const string &name) {
  const bool on = !text::startsWith(name, "no-");
  const string flag = on ? name : name.substr(3);
  if (name == "restrict") {
    options.userRc = options.pty = options.tunnels = false;
  } else if (name == "cert-authority") {
    options.certAuthority = true;
  } else if (flag == "user-rc") {
    options.userRc = on;
  } else if (flag == "pty") {
    options.pty = on;
  } else if (flag == "port-forwarding") {
    options.tunnels = on;
  } else if (flag != "agent-forwarding" && flag != "x11-forwarding") {
    options.doubtful = true;
  }
}

void applyOption(Options &options, const string &option) {
  const auto [name, quoted] = text::cut(option, "=");
  if (name == option) return applyFlag(options, text::lower(name));
  const std::map<string, optional<string> *> slots{{"command", &options.command},
                                                   {"from", &options.from},
                                                   {"expiry-time", &options.expiry},
                                                   {"principals", &options.principals}};
  const auto slot = slots.find(text::lower(name));
  const string marks = text::replace(quoted, "\\\"", "");
  const bool wellQuoted =
      marks.size() > 1 && marks[0] == '"' && marks.find('"', 1) == marks.size() - 1;
  if (slot == slots.end() || slot->second->has_value() || !wellQuoted) {
    options.doubtful = true;
    return;
  }
  *slot->second = text::replace(quoted.substr(1, quoted.size() - 2), "\\\"", "\"");
}

// Takes the options off the front of a line, up to the first blank outside quotes.
Options takeOptions(string &line) {
  Options options;
  size_t start = 0, at = 0;
  for (bool quoted = false; at < line.size(); ++at) {
    if (line.compare(at, 2, "\\\"") == 0) {
      ++at;
    } else if (line[at] == '"') {
      quoted = !quoted;
    } else if (!quoted && line[at] == ',') {
      applyOption(options, line.substr(start, at - start));
      start = at + 1;
    } else if (!quoted && (line[at] == ' ' || line[at] == '\t')) {
      break;
    }
  }
  applyOption(options, line.substr(start, at - start));
  line.erase(0, at);
  return options;
}

struct Entry {
  Options options;
  string blob;
};

Entry parseLine(string line) {
  const List types{"ssh-*", "ecdsa-*", "sk-*", "rsa-sha2-*", "webauthn-*"};
  const Options options = text::anyMatches(types, {line}) ? Options() : takeOptions(line);
  const List words = text::split(line);
  return {options, words.size() < 2 ? "" : crypto::unbase64(words[1])};
}

struct Certificate {
  List principals;
  Options options;
  string authority;
};

// Returns nothing for a plain key. The layout is that of OpenSSH's PROTOCOL.certkeys.
optional<Certificate> parseCertificate(const string &blob) {
  Reader reader(blob);
  const string type = reader.next();
  if (!text::contains(type, "-cert")) return nullopt;
  const std::map<string, int> publicParts{{"ssh-ed25519", 1},
                                          {"sk-ssh-ed25519", 2},
                                          {"ssh-rsa", 2},
                                          {"ecdsa-sha2-nistp256", 2},
                                          {"ecdsa-sha2-nistp384", 2},
                                          {"ecdsa-sha2-nistp521", 2},
                                          {"ssh-dss", 4},
                                          {"sk-ecdsa-sha2-nistp256", 3}};
  const auto parts = publicParts.find(type.substr(0, type.find("-cert")));
  if (parts == publicParts.end()) throw Refusal("the gate cannot read a certificate of this type");

  Certificate certificate;
  reader.next();  // nonce
  for (int part = 0; part < parts->second; ++part) reader.next();
  reader.take(8 + 4);  // serial, kind
  reader.next();       // key id
  certificate.principals = stringsIn(reader.next());
  reader.take(8 + 8);  // valid from, until
  const List critical = stringsIn(reader.next());
  for (size_t at = 0; at + 1 < critical.size(); at += 2) {
    if (critical[at] == "force-command")
      certificate.options.command = Reader(critical[at + 1]).next();
  }
  certificate.options.userRc = text::isOneOf("permit-user-rc", stringsIn(reader.next()));
  reader.next();  // reserved
  certificate.authority = reader.next();
  return certificate;
}

// Every line of the user's authorized_keys files, in the order in which sshd tries them.
vector<Entry> entriesOf(const User &user, const Fields &config) {
  vector<Entry> entries;
  for (const string &path : sshd::filesOf(user, config, "authorizedkeysfile")) {
    const bool loose = config["strictmodes"] == "yes" && users::readAs(user, [&] {
                         return sys::looseLink(path, user.uid, user.home);
                       });
    for (const auto &line : text::statements(users::readFileAs(user, path))) {
      entries.push_back(parseLine(line.content));
      entries.back().options.doubtful |= loose;
    }
  }
  return entries;
}

// The keys and certificates that sshd lists as having authenticated a connection.
List usedIn(const string &authInfo) {
  List blobs;
  for (const string &line : text::split(authInfo, "\n")) {
    const List words = text::split(line);
    if (!words.empty() && words[0] == "publickey") blobs.push_back(crypto::unbase64(words.back()));
  }
  return blobs;
}

}  // namespace sshkey

// =================================================================================================
// ForceCommand overrides a key's command=, so without this a backup key would get a full shell.
namespace restriction {

using sshkey::Options;

struct Restriction {
  optional<string> command;
  bool userRc = true;
  bool unattended = false;
  // An unattended key that could also open tunnels, were they not closed beside the forced command.
  bool opensTunnels = false;
};

bool opensTunnels(const Options &options, const Fields &config) {
  return (options.tunnels && config["disableforwarding"] != "yes") ||
         config["permittunnel"] != "no";
}

void applyOptions(Restriction &restriction, const Options &options) {
  // sshd rejects such a login itself, so only a forged SSH_USER_AUTH file gets here.
  if (restriction.command && options.command && restriction.command != options.command) {
    throw Refusal("the SSH keys of this login are restricted to different commands");
  }
  if (options.command) restriction.command = options.command;
  restriction.userRc &= options.userRc;
}

bool allowsOrigin(const string &patterns, const net::Address &address) {
  bool allowed = false;
  for (const string &entry : text::split(text::lower(patterns), ",")) {
    const bool negated = entry[0] == '!';
    const string pattern = entry.substr(negated ? 1 : 0);
    if (!net::isWithin(address, pattern) && !text::matches(pattern, net::show(address))) continue;
    if (negated) return false;
    allowed = true;
  }
  return allowed;
}

// `expiry` is YYYYMMDD[HHMM[SS]], in local time unless Z or UTC follows.
bool hasPassed(const string &expiry) {
  string digits = expiry.substr(0, expiry.find_first_not_of("0123456789"));
  const bool utc = digits != expiry;
  digits.resize(14, '0');
  tm moment{};
  if (strptime(digits.c_str(), "%Y%m%d%H%M%S", &moment) == nullptr) return true;
  return (utc ? timegm(&moment) : mktime(&moment)) < time(nullptr);
}

// Whether any key that could have opened such a session might be restricted to a command.
bool mayHideCommand(const User &user, const Fields &config, bool hasTerminal) {
  const auto entries = sshkey::entriesOf(user, config);
  return sshd::isSet(config, "trustedusercakeys") ||
         std::any_of(entries.begin(), entries.end(), [&](const sshkey::Entry &entry) {
           const Options &options = entry.options;
           return (options.pty || !hasTerminal) && (options.command || options.certAuthority);
         });
}

bool hasOnlyRestrictedKeys(const User &user, const Fields &config) {
  const auto entries = sshkey::entriesOf(user, config);
  return !entries.empty() && std::all_of(entries.begin(), entries.end(), [](const auto &entry) {
    return entry.options.command.has_value();
  });
}

class Finder {
 public:
  Finder(const User &user, const Fields &config, const Settings &settings,
         const optional<net::Link> &link)
      : user_(user), config_(config), settings_(settings), link_(link) {}

  Restriction of(const string &authInfo) const {
    if (authInfo.empty()) return ofUnknownKey();
    if (sshkey::usedIn(authInfo).empty()) requireKeylessLoginIsPossible();
    Restriction restriction;
    for (const string &blob : sshkey::usedIn(authInfo)) {
      if (const auto certificate = sshkey::parseCertificate(blob)) {
        applyOptions(restriction, certificate->options);
        applyOptions(restriction, choose(linesFor(*certificate)));
        continue;
      }
      const Options options = choose(linesWith(blob, false));
      applyOptions(restriction, options);
      if (!options.command || !isListedUnattended(blob)) continue;
      restriction.unattended = true;
      restriction.opensTunnels = opensTunnels(options, config_);
    }
    return restriction;
  }

 private:
  vector<Options> linesWith(const string &blob, bool asAuthority) const {
    vector<Options> lines;
    for (const auto &entry : sshkey::entriesOf(user_, config_)) {
      if (entry.options.certAuthority == asAuthority && sshkey::same(blob, entry.blob)) {
        lines.push_back(entry.options);
      }
    }
    return lines;
  }

  vector<Options> linesFor(const sshkey::Certificate &certificate) const {
    const auto certified = [&](const string &name) {
      return text::isOneOf(name, certificate.principals);
    };
    vector<Options> lines;
    for (Options line : linesWith(certificate.authority, true)) {
      const List wanted = line.principals ? text::split(*line.principals, ",") : List{user_.name};
      // Some versions of sshd take a certificate without principals as good for anyone.
      line.doubtful |= certificate.principals.empty();
      if (certificate.principals.empty() || std::any_of(wanted.begin(), wanted.end(), certified)) {
        lines.push_back(line);
      }
    }
    if (!isTrustedAuthority(certificate.authority)) return lines;
    if (!hasPrincipalLists()) lines.emplace_back();
    for (const string &path : sshd::filesOf(user_, config_, "authorizedprincipalsfile")) {
      for (auto &line : text::statements(users::readFileAs(user_, path))) {
        string content = text::cut(line.content, "#").first;
        const List words = text::split(content);
        if (!certified(words.back())) continue;
        lines.push_back(words.size() == 1 ? Options() : sshkey::takeOptions(content));
      }
    }
    return lines;
  }

  bool hasPrincipalLists() const {
    return sshd::isSet(config_, "authorizedprincipalsfile") ||
           sshd::isSet(config_, "authorizedprincipalscommand");
  }

  bool isTrustedAuthority(const string &blob) const {
    if (!sshd::isSet(config_, "trustedusercakeys")) return false;
    const auto lines = text::statements(sys::readFile(config_["trustedusercakeys"]).value_or(""));
    return std::any_of(lines.begin(), lines.end(), [&](const text::Line &line) {
      return sshkey::same(blob, sshkey::parseLine(line.content).blob);
    });
  }

  // sshd takes the first line that fits the login. Where the gate cannot tell which that was, all
  // the lines in question must agree.
  Options choose(const vector<Options> &lines) const {
    const bool originKnown = link_ && config_["usedns"] != "yes";
    optional<Options> chosen;
    for (const Options &line : lines) {
      if (line.expiry && hasPassed(*line.expiry)) continue;
      if (line.from && originKnown && !allowsOrigin(*line.from, link_->client.address)) continue;
      if (chosen && chosen->command != line.command) {
        throw Refusal("this SSH key is listed twice with different commands; keep one line");
      }
      if (!chosen) chosen = line;
      chosen->userRc &= line.userRc;
      chosen->tunnels |= line.tunnels;
      if (!line.doubtful && (originKnown || !line.from)) break;
    }
    if (chosen) return *chosen;
    const bool external = sshd::isSet(config_, "authorizedkeyscommand") ||
                          sshd::isSet(config_, "authorizedprincipalscommand");
    if (!lines.empty() || !external)
      throw Refusal("this SSH key is no longer authorized for this login");
    requireNoHiddenOptions();
    return {};
  }

  void requireNoHiddenOptions() const {
    if (settings_.externalKeysUnrestricted) return;
    throw Refusal(
        "this SSH key is in no file that the gate can read, so it may carry a command= that the "
        "gate would lift. If keys from AuthorizedKeysCommand and AuthorizedPrincipalsCommand never "
        "do, root can set `external_keys_unrestricted = yes` in gate.conf");
  }

  // The user owns the SSH_USER_AUTH file, so a key restricted to sftp could rewrite it to say
  // "password". Throws if the account has only restricted keys and no other way to authenticate.
  void requireKeylessLoginIsPossible() const {
    const spwd *shadow = getspnam(user_.name.c_str());
    const bool isPasswordLocked =
        shadow != nullptr && (*shadow->sp_pwdp == '!' || *shadow->sp_pwdp == '*');
    const auto isEnabled = [&](const string &method) {
      return config_[method + "authentication"] == "yes";
    };
    const bool acceptsPassword = (isEnabled("password") || isEnabled("kbdinteractive")) &&
                                 (!isPasswordLocked || pam::hasExternalAuth(config_));
    if (acceptsPassword || isEnabled("gssapi") || isEnabled("hostbased")) return;
    if (hasOnlyRestrictedKeys(user_, config_)) {
      throw Refusal("sshd names no key, but this account has no password and only restricted keys");
    }
  }

  // With /tmp full, sshd cannot say which key was used. That is harmless if no key that could have
  // opened this session has a command.
  Restriction ofUnknownKey() const {
    if (mayHideCommand(user_, config_, isatty(STDIN_FILENO) == 1)) {
      throw Refusal(
          "sshd did not say which key was used (is /tmp full?), and some keys of this account are "
          "restricted to a command");
    }
    if (sshd::isSet(config_, "authorizedkeyscommand")) requireNoHiddenOptions();
    return {nullopt, false};
  }

  bool isListedUnattended(const string &blob) const {
    const auto &listed = settings_.unattended;
    return std::any_of(listed.begin(), listed.end(), [&](const settings::UnattendedKey &key) {
      return key.user == user_.name && key.digest == crypto::sha256(blob);
    });
  }

  const User &user_;
  const Fields &config_;
  const Settings &settings_;
  const optional<net::Link> &link_;
};

}  // namespace restriction

// =================================================================================================
namespace session {

// What holds for every session of one connection. It is kept with the connection's approval.
void addPlan(Fields &plan, const restriction::Restriction &restriction, const Fields &config) {
  plan.add("planned", "yes");
  if (restriction.command) plan.add("restricted_to", text::hex(*restriction.command));
  plan.add("user_rc", restriction.userRc ? config["permituserrc"] : "no");
  plan.add("auth_info", config["exposeauthinfo_unguarded"]);
  plan.add("print_motd", config["printmotd"]);
  plan.add("pam_service", pam::serviceOf(config));
  for (const string &line : config.all("subsystem"))
    plan.add("subsystem", text::cut(line, " ").second);
}

// A label for the phone and the log, never a permission: the client chooses the command.
string typeOf(const optional<string> &requested, bool restricted) {
  if (!requested) return restricted ? "other" : "shell";
  const List words = text::split(*requested);
  if (words.empty() || requested->find_first_of(";&|<>()`$\n") != string::npos) return "other";
  const string program = text::baseName(words[0]);
  if (program == "internal-sftp" || program == "sftp-server") return "sftp";
  return program == "rsync" && words.size() > 1 && words[1] == "--server" ? "rsync" : "other";
}

bool isInternalSftp(const string &command) {
  return text::cut(command, " \t").first == "internal-sftp";
}

// Without what only the forced command brought: sshd's two variables, and the first shell's own.
List environmentFor(const Caller &caller, const Fields &plan) {
  List kept;
  for (const string &entry : caller.environment()) {
    const string name = text::cut(entry, "=").first;
    if (name == "SSH_USER_AUTH" && plan["auth_info"] != "yes") continue;
    if (name == "SSH_ORIGINAL_COMMAND" && !plan.has("restricted_to")) continue;
    if (name != "_" && entry != "SHLVL=0") kept.push_back(entry);
  }
  return kept;
}

// Reverses a Latin-1 to UTF-8 conversion. Returns `value` unchanged unless the result is UTF-8.
string undoDoubleEncoding(const string &value) {
  string bytes;
  for (size_t index = 0; index < value.size(); ++index) {
    const auto byte = static_cast<unsigned char>(value[index]);
    if (byte >= 0x80 && byte != 0xc2 && byte != 0xc3) return value;
    bytes += static_cast<char>(byte < 0x80 ? byte : byte << 6 | (value[++index] & 0x3f));
  }
  const bool isUtf8 =
      setlocale(LC_CTYPE, "C.UTF-8") != nullptr && mbstowcs(nullptr, bytes.c_str(), 0) != SIZE_MAX;
  return isUtf8 ? bytes : value;
}

// In the C locale, or one that is not installed, fish reads its environment as Latin-1 and exports
// it as UTF-8. This function loads the caller's locale, so call it only after dropping privileges.
optional<string> getRequestedCommand(const Caller &caller, const User &user) {
  auto command = caller.variable("SSH_ORIGINAL_COMMAND");
  if (!command || text::baseName(user.shell) != "fish") return command;
  for (const string &entry : caller.environment()) {
    const auto [name, value] = text::cut(entry, "=");
    if (name == "LANG" || text::startsWith(name, "LC_")) setenv(name.c_str(), value.c_str(), 1);
  }
  const bool isMultibyteLocale = setlocale(LC_ALL, "") != nullptr && MB_CUR_MAX > 1;
  return isMultibyteLocale ? *command : undoDoubleEncoding(*command);
}

// sshd prints pam_motd's files with or without a terminal, and applies PrintMotd only with one.
void showMotd(const User &user, const Fields &plan) {
  if (sys::exists(user.home + "/.hushlogin")) return;
  std::set<string> shownFiles;
  const auto showOnce = [&](const string &file) {
    if (!shownFiles.insert(file).second) return;
    sys::writeAll(STDOUT_FILENO, sys::readFile(file).value_or(""));
  };
  for (const pam::Step &step : pam::readSteps(plan["pam_service"], "session")) {
    if (step.module != "pam_motd.so") continue;
    for (const string &file : pam::motdFiles(step)) showOnce(file);
  }
  if (plan["print_motd"] == "yes" && isatty(STDOUT_FILENO) == 1) showOnce("/etc/motd");
}

void runUserRc(const User &user, const List &environment) {
  const string script = user.home + "/.ssh/rc";
  if (!sys::exists(script)) return;
  sys::Child([&] {
    dup2(sys::openFile("/dev/null", O_RDONLY).get(), STDIN_FILENO);
    sys::exec(user.shell, {user.shell, "-c", "/bin/sh " + text::shellQuoted(script)}, environment);
  }).wait();
}

// internal-sftp lives inside sshd. The program beside it is the same code with the same flags.
[[noreturn]] void runSftpServer(const string &command, const List &environment) {
  const string program =
      sys::firstExisting({"/usr/lib/openssh/sftp-server", "/usr/libexec/openssh/sftp-server",
                          "/usr/lib/ssh/sftp-server", "/usr/libexec/ssh/sftp-server",
                          "/usr/libexec/sftp-server", "/usr/local/libexec/sftp-server"});
  if (program.empty()) throw Refusal("OpenSSH's sftp-server is not installed");
  sys::exec(program, text::split(command), environment);
}

// Drops privileges permanently, then does what sshd's do_child would have done without the gate.
[[noreturn]] void execSession(const Caller &caller, const User &user, const Fields &plan) {
  caller.restore();
  const auto requested = getRequestedCommand(caller, user);
  const auto command = plan.has("restricted_to") ? text::unhex(plan["restricted_to"]) : requested;
  const bool subsystem =
      requested &&
      (isInternalSftp(*requested) || text::isOneOf(text::trim(*requested), plan.all("subsystem")));
  const List environment = environmentFor(caller, plan);
  const string shell = text::baseName(user.shell);

  if (!command) showMotd(user, plan);
  if (!subsystem && plan["user_rc"] == "yes") runUserRc(user, environment);
  if (!command) sys::exec(user.shell, {"-" + shell}, environment);
  if (!isInternalSftp(*command)) sys::exec(user.shell, {shell, "-c", *command}, environment);
  if (!subsystem) throw Refusal("this key allows sftp connections only");
  runSftpServer(*command, environment);
}

}  // namespace session

// =================================================================================================
namespace state {

constexpr int64_t kLapseSec = int64_t{7} * 24 * 3600;

struct Device {
  string id;
  string secret;
};

struct KeySet {
  string id;
  string salt;
  List hashes;
};

struct State {
  string revision;
  bool disabled = false;
  int64_t windowSec = 60;
  vector<Device> devices;
  vector<KeySet> keySets;
  // The service has been silent for so long that only emergency keys still count.
  bool lapsed = false;

  bool knows(const string &approver) const {
    const auto is = [&](const auto &each) { return each.id == approver; };
    return std::any_of(devices.begin(), devices.end(), is) ||
           std::any_of(keySets.begin(), keySets.end(), is);
  }

  bool listsAsUnused(const string &proof) const {
    const string hash = crypto::sha256(proof);
    return std::any_of(keySets.begin(), keySets.end(),
                       [&](const KeySet &set) { return text::isOneOf(hash, set.hashes); });
  }
};

State parse(const Fields &content) {
  State state;
  state.revision = content["revision"];
  state.disabled = content["mode"] == "disabled";
  state.windowSec = std::clamp<int64_t>(text::number(content["window"]).value_or(60), 30, 300);
  for (const string &line : content.all("device")) {
    const auto [id, secret] = text::cut(line, " ");
    if (secret.size() != 64) throw Refusal("a device's secret is malformed");
    state.devices.push_back({id, text::unhex(secret)});
  }
  for (const string &line : content.all("keys")) {
    const List parts = text::split(line);
    if (parts.size() < 2) throw Refusal("a set of emergency keys is malformed");
    KeySet set{parts[0], text::unhex(parts[1]), {}};
    for (size_t at = 2; at < parts.size(); ++at) set.hashes.push_back(text::unhex(parts[at]));
    state.keySets.push_back(set);
  }
  return state;
}

// The file's date is when the service last confirmed it: that can be set even on a full disk.
// A missing or damaged file gives a state that allows nothing, and the next answer replaces it.
State load(const Folders &folders) {
  State state;
  succeeds([&] { state = parse(fields::load(folders.state()).value_or(Fields())); });
  const auto file = sys::status(folders.state());
  state.lapsed = !file || std::abs(time(nullptr) - file->st_mtime) > kLapseSec;
  return state;
}

void confirm(const Folders &folders) { utimensat(AT_FDCWD, folders.state().c_str(), nullptr, 0); }

// Returns whether it is on disk. If not, the old state lapses, since it is known to be wrong.
bool store(const Folders &folders, const Fields &answer) {
  Fields content;
  for (const char *key : {"revision", "mode", "window", "device", "keys"}) {
    for (const string &value : answer.all(key)) content.add(key, value);
  }
  if (succeeds([&] { fields::store(folders.state(), content); })) return true;
  const std::array<timespec, 2> longAgo{};
  utimensat(AT_FDCWD, folders.state().c_str(), longAgo.data(), 0);
  return false;
}

}  // namespace state

using state::State;

// =================================================================================================
// A file of fixed-width lines, "<kind> <subject> <value>". One line is overwritten at a time, which
// needs no free space and cannot be left half done.
namespace ledger {

constexpr size_t kLineBytes = 128;
constexpr size_t kLines = 512;
constexpr int64_t kHourSec = 3600;
constexpr int64_t kWrongResponses = 10;

struct Entry {
  string kind;
  string subject;
  string value;
};

string format(const Entry &entry) {
  string line = entry.kind + " " + entry.subject + " " + entry.value;
  line.resize(kLineBytes - 1, ' ');
  return line + "\n";
}

vector<Entry> parse(string_view file) {
  vector<Entry> entries;
  for (size_t at = 0; at + kLineBytes <= file.size() && file[at] != ' '; at += kLineBytes) {
    List words = text::split(file.substr(at, kLineBytes));
    words.resize(3);
    entries.push_back({words[0], words[1], words[2]});
  }
  return entries;
}

// Creates the file if it is missing, so that losing it does not disable emergency keys.
sys::Fd openAndLock(const Folders &folders) {
  sys::Fd file = sys::openFile(folders.ledger(), O_RDWR | O_CREAT);
  sys::require(file.isOpen() && flock(file.get(), LOCK_EX) == 0, "open " + folders.ledger());
  return file;
}

// Pads the file to kLines with blank lines. Existing entries are kept, also across enrollments.
void reserveSpace(const Folders &folders) {
  const sys::Fd file = openAndLock(folders);
  string padding;
  while (padding.size() < kLines * kLineBytes) padding += format({});
  padding.erase(0, sys::readAll(file.get()).size());
  sys::require(sys::writeAll(file.get(), padding) && fsync(file.get()) == 0,
               "write " + folders.ledger());
}

// The keys that this gate has spent and the service still lists: "<login id> <proof>".
List unreportedKeys(const Folders &folders, const State &state) {
  List spent;
  for (const Entry &entry : parse(sys::readFile(folders.ledger()).value_or(""))) {
    if (entry.kind == "key" && state.listsAsUnused(text::unhex(entry.subject))) {
      spent.push_back(entry.value + " " + entry.subject);
    }
  }
  return spent;
}

// Holds the ledger's lock for as long as it lives. Each change is on disk when its call returns.
class Ledger {
 public:
  Ledger(const Folders &folders, const State &state)
      : state_(state), file_(openAndLock(folders)), entries_(parse(sys::readAll(file_.get()))) {}

  // These two return false if it was spent before.
  bool spendKey(const string &proof, const string &loginId) {
    return putOnce({"key", text::hex(proof), loginId});
  }
  bool spendResponse(const string &challenge, const string &response) {
    return putOnce({"response", challenge + response, to_string(now_ + kHourSec)});
  }

  // A try is paid for before it is judged, so that hanging up cannot make it free. The entry holds
  // the time at which the budget is whole again. Returns false if none is left.
  bool takeTry(uid_t uid) {
    const int64_t debt = debtOf(uid) + kHourSec;
    const bool affordable = debt <= kWrongResponses * kHourSec;
    setDebt(uid, affordable ? debt : debt - kHourSec);
    return affordable;
  }
  void refundTry(uid_t uid) { setDebt(uid, debtOf(uid) - kHourSec); }

 private:
  size_t indexWhere(const std::function<bool(const Entry &)> &wanted) const {
    return std::find_if(entries_.begin(), entries_.end(), wanted) - entries_.begin();
  }

  size_t indexOf(const string &kind, const string &subject) const {
    return indexWhere(
        [&](const Entry &each) { return each.kind == kind && each.subject == subject; });
  }

  // Capped, so that a clock that was once set far ahead blocks nobody for longer.
  int64_t debtOf(uid_t uid) const {
    const size_t at = indexOf("tries", to_string(uid));
    const int64_t wholeAt = at < entries_.size() ? text::number(entries_[at].value).value_or(0) : 0;
    return std::clamp<int64_t>(wholeAt - now_, 0, kWrongResponses * kHourSec);
  }

  void setDebt(uid_t uid, int64_t debt) { put({"tries", to_string(uid), to_string(now_ + debt)}); }

  // A line whose time has passed, then a blank one, then a key that the service has dropped. A key
  // may also take a line that is still in use, so that guessing can never crowd it out.
  size_t freeIndex(bool forKey) const {
    const auto isTimed = [](const Entry &each) {
      return text::isOneOf(each.kind, {"tries", "response"});
    };
    const auto isOver = [&](const Entry &each) {
      return isTimed(each) && text::number(each.value) < now_;
    };
    const auto isDropped = [&](const Entry &each) {
      return each.kind == "key" && !state_.listsAsUnused(text::unhex(each.subject));
    };
    size_t at = indexWhere(isOver);
    if (at >= kLines) at = indexWhere(isDropped);
    if (at >= kLines && forKey) at = indexWhere(isTimed);
    if (at >= kLines) throw Refusal("the ledger of spent codes is full");
    return at;
  }

  bool putOnce(const Entry &entry) {
    if (indexOf(entry.kind, entry.subject) < entries_.size()) return false;
    put(entry);
    return true;
  }

  void put(const Entry &entry) {
    size_t at = indexOf(entry.kind, entry.subject);
    if (at == entries_.size()) at = freeIndex(entry.kind == "key");
    const auto offset = static_cast<off_t>(at * kLineBytes);
    sys::require(pwrite(file_.get(), format(entry).data(), kLineBytes, offset) == kLineBytes &&
                     fdatasync(file_.get()) == 0,
                 "write the ledger of spent codes");
    entries_.resize(std::max(entries_.size(), at + 1));
    entries_[at] = entry;
  }

  const State &state_;
  sys::Fd file_;
  vector<Entry> entries_;
  int64_t now_ = time(nullptr);
};

}  // namespace ledger

// =================================================================================================
namespace codes {

constexpr string_view kCrockford = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

// Removes spaces, dashes and byte order marks, converts to upper case, and maps O to 0, I and L
// to 1.
string normalizeCode(string typed) {
  for (const char *ignored :
       {"\u00a0", "\u2010", "\u2011", "\u2012", "\u2013", "\u2014", "\u2212", "\ufeff"}) {
    typed = text::replace(typed, ignored, "");
  }
  string code = text::join(text::split(typed, " \t\r\n-"), "");
  for (char &each : code) {
    each = static_cast<char>(toupper(static_cast<unsigned char>(each)));
    if (each == 'O') each = '0';
    if (each == 'I' || each == 'L') each = '1';
  }
  return code;
}

bool isSpelled(const string &code, size_t length, string_view alphabet) {
  return code.size() == length && code.find_first_not_of(alphabet) == string::npos;
}

bool isResponse(const string &code) { return isSpelled(code, 8, kCrockford.substr(0, 10)); }
bool isEmergencyKey(const string &code) { return isSpelled(code, 10, kCrockford); }
bool isEnrollmentCode(const string &code) { return isSpelled(code, 8, kCrockford); }

string randomChallenge() { return text::zeroPadded(crypto::bigEndian(crypto::randomBytes(8)), 6); }

// The first 20 bits of the login's id.
string referenceOf(const string &loginId) {
  const int64_t bits = text::number(loginId.substr(0, 5), 16).value_or(0);
  string reference;
  for (int shift = 15; shift >= 0; shift -= 5) reference += kCrockford[bits >> shift & 31];
  return reference;
}

string response(const string &secret, const string &serverId, const string &challenge,
                int64_t window) {
  const string mac = crypto::hmac(secret, serverId + challenge + to_string(window));
  return text::zeroPadded(crypto::bigEndian(mac.substr(0, 8)), 8);
}

// The device that gives this response in the current window or the one before.
optional<string> deviceBehind(const string &typed, const State &state, const string &serverId,
                              const string &challenge) {
  const int64_t current = time(nullptr) / state.windowSec;
  for (const state::Device &device : state.devices) {
    for (const int64_t window : {current, current - 1}) {
      if (crypto::equal(typed, response(device.secret, serverId, challenge, window)))
        return device.id;
    }
  }
  return nullopt;
}

struct Key {
  string setId;
  string proof;
};

optional<Key> findKey(const string &typed, const State &state) {
  for (const state::KeySet &set : state.keySets) {
    if (set.hashes.empty()) continue;
    const string proof = crypto::scrypt(typed, set.salt);
    if (state.listsAsUnused(proof)) return Key{set.id, proof};
  }
  return nullopt;
}

}  // namespace codes

// =================================================================================================
// One file a connection: how its login ended, then one mark for each further session.
namespace grant {

constexpr int64_t kLifetimeMs = int64_t{3600} * 1000;
constexpr char kSessionMark = '+';

struct Record {
  Fields content;
  size_t furtherSessions;

  int64_t writtenAt() const { return text::number(content["at"]).value_or(0); }
};

Record read(const string &path) {
  const string file = sys::readFile(path).value_or("");
  const size_t sealed = file.find_last_not_of(kSessionMark) + 1;
  return {fields::unseal(file.substr(0, sealed)).value_or(Fields()), file.size() - sealed};
}

bool stillHolds(const Record &record, const Folders &folders) {
  const Fields &content = record.content;
  if (!content.has("admitted_by") || sys::uptimeMs() - record.writtenAt() > kLifetimeMs)
    return false;
  if (content["admitted_by"] == "unattended") return true;
  const State state = state::load(folders);
  if (content["admitted_by"] == "disabled") return state.disabled && !state.lapsed;
  return state.knows(content["admitted_by"]);
}

bool isConnected(const string &recordName) {
  const auto sshd = connection::process(text::cut(recordName, "-").first);
  return sshd && connection::uniqueName(*sshd) == recordName;
}

// Where the file cannot be written, nothing is remembered and each session asks for itself.
class File {
 public:
  File(const Folders &folders, const Connection &connection)
      : folders_(folders),
        path_(folders.connections() + connection::uniqueName(connection.sshd)),
        file_(sys::openFile(path_, O_WRONLY | O_CREAT | O_APPEND)) {}

  // Counts a further session and returns the record, if the connection is approved.
  optional<Fields> use() {
    const Record record = read(path_);
    if (!stillHolds(record, folders_)) return nullopt;
    sys::writeAll(file_.get(), string(1, kSessionMark));
    return record.content;
  }

  // Of sessions that start together, one asks and the others wait for its answer.
  bool takeTurn() { return flock(file_.get(), LOCK_EX | LOCK_NB) == 0 || errno != EWOULDBLOCK; }

  optional<string> refusalSince(int64_t moment) const {
    const Record record = read(path_);
    if (!record.content.has("refused") || record.writtenAt() < moment) return nullopt;
    return record.content["refused"];
  }

  void write(Fields content) {
    content.add("at", to_string(sys::uptimeMs()));
    if (ftruncate(file_.get(), 0) == 0) sys::writeAll(file_.get(), fields::seal(content));
  }

 private:
  const Folders &folders_;
  string path_;
  sys::Fd file_;
};

}  // namespace grant

// =================================================================================================
namespace backlog {

constexpr size_t kBatch = 100;
// Whoever can pass SSH authentication must not be able to fill the disk with refusals.
constexpr size_t kMaxQueuedRefusals = 10000;

struct Item {
  string key;
  string value;
  // Deleted once the service has the item.
  string file;
};

// A queue that cannot be written refuses no one.
void enqueue(const Folders &folders, const string &loginId, time_t started, const List &details,
             bool admitted) {
  if (!admitted && sys::namesIn(folders.queue()).size() >= kMaxQueuedRefusals) return;
  const Fields entry{{"started", to_string(started)}, {"details", text::join(details, " ")}};
  succeeds([&] { fields::store(folders.queue() + loginId, entry); });
}

void addQueued(vector<Item> &items, const Folders &folders, size_t most) {
  for (const string &id : sys::namesIn(folders.queue())) {
    if (items.size() >= most) return;
    const Fields entry = fields::load(folders.queue() + id).value_or(Fields());
    const int64_t age = time(nullptr) - text::number(entry["started"]).value_or(0);
    const List parts{id, to_string(std::max<int64_t>(age, 0)), entry["details"]};
    items.push_back({"log", text::join(parts, " "), folders.queue() + id});
  }
}

// Also forgets the connections that have ended and leave nothing to tell.
void addSessionCounts(vector<Item> &items, const Folders &folders, size_t most) {
  List names = sys::namesIn(folders.connections());
  names.resize(std::min(names.size(), most));
  for (const string &name : names) {
    if (items.size() >= most) return;
    const string path = folders.connections() + name;
    const bool ended = !grant::isConnected(name);
    const grant::Record record = grant::read(path);
    if (record.furtherSessions > 0) {
      const string count = record.content["login"] + " " + to_string(record.furtherSessions + 1);
      items.push_back({"sessions", count, ended ? path : ""});
    } else if (ended) {
      unlink(path.c_str());
    }
  }
}

// Spent keys come first, as they matter most, and a count never comes before its login.
vector<Item> collect(const Folders &folders, const State &state, size_t most) {
  vector<Item> items;
  succeeds([&] {
    for (const string &key : ledger::unreportedKeys(folders, state))
      items.push_back({"spent", key, ""});
  });
  succeeds([&] { addQueued(items, folders, most); });
  succeeds([&] { addSessionCounts(items, folders, most); });
  return items;
}

}  // namespace backlog

// =================================================================================================
// The routes and their keys are described in docs/gate-protocol.md.
namespace service {

constexpr int kPatienceMs = 4000;

bool isOk(const Fields &answer) { return answer["result"] == "ok"; }

string problemIn(const Fields &answer) {
  const string message = answer["message"];
  if (message.empty()) return "the service gave an answer that the gate cannot use";
  return message.substr(0, message.find_last_not_of('.') + 1);
}

string hostname() {
  std::array<char, 256> name{};
  gethostname(name.data(), name.size() - 1);
  return name.data();
}

// Only the token promised at enrollment switches protection off. An empty database cannot know it.
bool provesRelease(const Fields &answer, const Folders &folders) {
  bool proven = false;
  succeeds([&] {
    proven =
        answer["result"] == "released" && text::hex(crypto::sha256(text::unhex(answer["token"]))) ==
                                              settings::loadIdentity(folders)["release_hash"];
  });
  return proven;
}

class Service {
 public:
  Service(const Folders &folders, Settings settings, uid_t loggingIn) : folders_(folders) {
    released_ = provesRelease(fields::load(folders.released()).value_or(Fields()), folders);
    try {
      identity_ = settings::loadIdentity(folders);
    } catch (const Refusal &problem) {
      settings.fault = problem.what();
    }
    configured_ = settings.fault.empty();
    if (released_) settings.fault = "this server was removed";
    courier_ = std::make_unique<courier::Courier>(settings, identity_["secret"], loggingIn);
    state_ = state::load(folders);
    revisionOnDisk_ = state_.revision;
  }

  const State &state() const { return state_; }
  string serverId() const { return identity_["server"]; }
  bool configured() const { return configured_; }
  bool released() const { return released_; }
  bool busy() const { return courier_->busy(); }
  int descriptor() const { return courier_->descriptor(); }

  void send(const string &route, Fields request, int patienceMs = kPatienceMs) {
    carried_ = 0;
    if (route == "login" || route == "sync") addBacklog(request);
    courier_->send(route, request, patienceMs);
  }

  optional<Fields> collect() {
    const auto answer = courier_->collect();
    return answer ? absorbed(*answer) : answer;
  }

  Fields ask(const string &route, const Fields &request) {
    send(route, request);
    return absorbed(courier_->await());
  }

  // The app shows which servers have learnt of a change, so a new state is acknowledged at once.
  void acknowledge() {
    if (revisionOnDisk_ != revisionSent_) ask("sync", {});
  }

  // Sends the whole backlog, however long. Throws if the service cannot be reached.
  void syncAll(const Fields &report) {
    backlog_ = backlog::collect(folders_, state_, SIZE_MAX);
    do {
      const Fields answer = ask("sync", report);
      if (released_) return;
      if (!isOk(answer)) throw Refusal(problemIn(answer));
    } while (!backlog_.empty());
    if (revisionOnDisk_ != state_.revision) throw Refusal("cannot write " + folders_.state());
    acknowledge();
  }

 private:
  void addBacklog(Fields &request) {
    if (backlog_.empty()) backlog_ = backlog::collect(folders_, state_, backlog::kBatch);
    carried_ = std::min(backlog_.size(), backlog::kBatch);
    for (size_t at = 0; at < carried_; ++at) request.add(backlog_[at].key, backlog_[at].value);
    revisionSent_ = revisionOnDisk_;
    if (!revisionSent_.empty()) request.add("revision", revisionSent_);
  }

  Fields absorbed(const Fields &answer) {
    try {
      absorb(answer);
      return answer;
    } catch (const Refusal &problem) {
      return courier::failure(problem.what());
    }
  }

  void absorb(const Fields &answer) {
    if (provesRelease(answer, folders_)) {
      released_ = true;
      if (succeeds([&] { fields::store(folders_.released(), answer); })) {
        unlink(folders_.state().c_str());
      }
    }
    if (!isOk(answer) || !answer.has("revision")) return;
    for (size_t at = 0; at < carried_; ++at) unlink(backlog_[at].file.c_str());
    backlog_.erase(backlog_.begin(), backlog_.begin() + static_cast<ptrdiff_t>(carried_));
    if (answer.has("mode")) {
      state_ = state::parse(answer);
      if (state::store(folders_, answer)) revisionOnDisk_ = state_.revision;
    } else {
      state_.lapsed = false;
      state::confirm(folders_);
    }
  }

  const Folders &folders_;
  Fields identity_;
  bool configured_ = false;
  bool released_ = false;
  std::unique_ptr<courier::Courier> courier_;
  State state_;
  string revisionOnDisk_;
  string revisionSent_;
  vector<backlog::Item> backlog_;
  size_t carried_ = 0;
};

}  // namespace service

using service::Service;

// =================================================================================================
namespace client {

// The end of stdin is no hang-up: `ssh host command </dev/null` is waiting for its output.
class Watch {
 public:
  explicit Watch(const optional<net::Link> &link) {
    sigset_t endings;
    sigemptyset(&endings);
    for (const int each : {SIGHUP, SIGINT, SIGQUIT, SIGTERM}) sigaddset(&endings, each);
    signals_ = sys::Fd(signalfd(-1, &endings, SFD_CLOEXEC));
    sys::require(signals_.isOpen(), "watch for signals");
    if (link && net::socketOf(*link)) link_ = link;
  }

  // Waits until the time is up, the client goes, or one of the descriptors can be read.
  bool isGone(int waitMs = 0, int input = -1, int otherInput = -1) const {
    std::array<pollfd, 4> watched{{{signals_.get(), POLLIN, 0},
                                   {STDOUT_FILENO, 0, 0},
                                   {input, POLLIN, 0},
                                   {otherInput, POLLIN, 0}}};
    poll(watched.data(), watched.size(), waitMs);
    // Under PAM, sshd is waiting for the gate and closes nothing. Only its socket shows a hang-up.
    return watched[0].revents != 0 || watched[1].revents != 0 || (link_ && !net::socketOf(*link_));
  }

 private:
  sys::Fd signals_;
  optional<net::Link> link_;
};

}  // namespace client

// =================================================================================================
namespace terminal {

// Input that arrives this early comes from a script, and belongs to the session.
constexpr int kScriptInputMs = 250;

bool isPresent() { return isatty(STDIN_FILENO) == 1 && isatty(STDERR_FILENO) == 1; }

class Prompt : sys::Scoped {
 public:
  ~Prompt() {
    if (!isOpen()) return;
    draw("");
    // Half a key must not end up on the shell's command line.
    if (asked_) tcflush(STDIN_FILENO, TCIFLUSH);
    tcsetattr(STDIN_FILENO, TCSANOW, &original_);
  }

  bool isOpen() const { return open_; }

  int descriptor() const { return isOpen() ? STDIN_FILENO : -1; }

  // Stays closed, and leaves the input as it is, if any is already waiting.
  void open() {
    if (sys::readable(STDIN_FILENO) || tcgetattr(STDIN_FILENO, &original_) != 0) return;
    // An unfinished line shows only while line editing is off.
    termios modes = original_;
    modes.c_lflag &= ~ICANON;
    tcsetattr(STDIN_FILENO, TCSANOW, &modes);
    open_ = !sys::readable(STDIN_FILENO);
    modes.c_lflag = (modes.c_lflag | ICANON | ISIG) & ~(ECHO | ECHONL);
    modes.c_iflag |= ICRNL;
    tcsetattr(STDIN_FILENO, TCSANOW, open_ ? &modes : &original_);
  }

  void tell(const string &sentence) {
    draw("");
    say(sentence);
  }

  void showTimeLeft(int64_t leftMs) {
    if (!isOpen()) return;
    asked_ = true;
    const int64_t seconds = std::max<int64_t>(leftMs + 999, 0) / 1000;
    draw(to_string(seconds / 60) + ":" + text::zeroPadded(seconds % 60, 2) +
         " left. Response or emergency key (not shown): ");
  }

  optional<string> takeLine() const {
    string line;
    if (!isOpen() || !sys::readable(STDIN_FILENO)) return nullopt;
    succeeds([&] { sys::readMore(STDIN_FILENO, line); });
    return line;
  }

 private:
  // Rewrites the last line with carriage returns alone, which every terminal knows.
  void draw(const string &line) {
    if (line == drawn_) return;
    const string blanked = line.empty() ? string(drawn_.size(), ' ') + "\r" : "";
    sys::writeAll(STDERR_FILENO, "\r" + blanked + line);
    drawn_ = line;
  }

  bool open_ = false;
  bool asked_ = false;
  termios original_{};
  string drawn_;
};

}  // namespace terminal

// =================================================================================================
namespace attempt {

constexpr int kLifetimeMs = 120000;
constexpr int kLongPollMs = 20000;
constexpr int kRetryPatienceMs = 10000;
// How long a login that can take no code keeps trying, in case the service is only restarting.
constexpr int kRestartGraceMs = 3000;
constexpr int kKeyPaceMs = 1000;
constexpr int kResponseTries = 3;

enum class Kind { kPerson, kUnattended, kTest };

struct Login {
  User user;
  string address;
  string type;
  Kind kind = Kind::kPerson;
  bool hasTerminal = false;
  string id = crypto::randomUuid();
  time_t started = time(nullptr);
};

struct Outcome {
  string status;
  string method;
  string reason;
  string approver;

  bool admits() const {
    return text::isOneOf(status, {"approved", "autoApproved", "loggedOnly", "released"});
  }

  string getRefusalMessage() const {
    if (status == "denied") return "this login was denied";
    if (reason == "withdrawn") return "this login was withdrawn";
    if (reason == "tooMany") return "too many logins are waiting from this address";
    if (reason == "unreachable") {
      return "this login was refused. With a terminal (ssh -t), and nothing typed before the "
             "prompt, an offline code or an emergency key still works";
    }
    return "this login expired before anyone approved it";
  }
};

Outcome expired(const string &reason) { return {"expired", "", reason, ""}; }

void logLater(const Folders &folders, const Login &login, const Outcome &outcome) {
  List details{outcome.status, outcome.method, outcome.reason, outcome.approver,
               login.type,     login.address,  login.user.name};
  std::replace(details.begin(), details.end(), string(), string("-"));
  backlog::enqueue(folders, login.id, login.started, details, outcome.admits());
}

class Attempt {
 public:
  Attempt(const Folders &folders, Service &service, const client::Watch &client, const Login &login)
      : folders_(folders), service_(service), client_(client), login_(login) {}

  Outcome run() {
    while (!outcome_) step();
    // Also ends the prompt's line, for programs that read the terminal line by line.
    if (codesOffered_ && prompt_.isOpen() && outcome_->admits()) prompt_.tell("approved");
    return *outcome_;
  }

 private:
  enum class Reach { kUnknown, kOnline, kCutOff };

  int64_t elapsed() const { return sys::uptimeMs() - started_; }
  int64_t left() const { return kLifetimeMs - elapsed(); }

  void step() {
    if (!service_.busy() && elapsed() >= nextCall_) call();
    if (client_.isGone(50, service_.descriptor(), prompt_.descriptor())) return end("withdrawn");
    if (const auto answer = service_.collect()) hear(*answer);
    if (outcome_) return;
    if (left() <= 0) return end("timeout");
    if (crowdedOut_ && !mayTakeCode()) {
      outcome_ = expired("tooMany");
      return;
    }
    if (isHopeless()) return settleHere(expired("unreachable"));
    converse();
  }

  void converse() {
    if (promptDue_ && elapsed() >= terminal::kScriptInputMs) {
      promptDue_ = false;
      prompt_.open();
    }
    const bool worthSaying = reported_ || (reach_ == Reach::kCutOff && prompt_.isOpen());
    if (promptDue_ || !worthSaying) return;
    if (reported_ && !crowdedOut_ && !std::exchange(referenceShown_, true)) {
      prompt_.tell("open the app on your phone and approve reference " +
                   codes::referenceOf(login_.id));
    }
    if (!std::exchange(codesOffered_, true)) offerCodes();
    prompt_.showTimeLeft(left());
    if (const auto line = prompt_.takeLine()) takeCode(codes::normalizeCode(*line));
  }

  // After any failure the login is reported again, which is safe because the id stays the same.
  void call() {
    Fields request{{"id", login_.id}};
    if (reach_ == Reach::kOnline) {
      return service_.send("wait", request, kLongPollMs + service::kPatienceMs);
    }
    request.add("user", login_.user.name);
    request.add("address", login_.address);
    request.add("type", login_.type);
    request.add("left_ms", to_string(std::max<int64_t>(left(), 1)));
    if (login_.kind == Kind::kUnattended) request.add("unattended", "1");
    if (login_.kind == Kind::kTest) request.add("test", "1");
    service_.send("login", request,
                  reach_ == Reach::kCutOff ? kRetryPatienceMs : service::kPatienceMs);
  }

  void hear(const Fields &answer) {
    if (service_.released()) {
      prompt_.tell("this server was removed in the app, so its logins are no longer checked");
      outcome_ = {"released", "", "", ""};
      return;
    }
    const Outcome verdict{answer["status"], "", answer["reason"], answer["approver"]};
    const List statuses{"pending", "approved", "denied", "expired", "autoApproved", "loggedOnly"};
    if (!service::isOk(answer) || !text::isOneOf(verdict.status, statuses)) {
      return cutOff(service::problemIn(answer));
    }
    if (reach_ == Reach::kCutOff) prompt_.tell("the service is back");
    reach_ = Reach::kOnline;
    reported_ = true;
    service_.acknowledge();
    if (verdict.status == "expired" && verdict.reason == "tooMany") return crowdOut(verdict);
    if (verdict.status != "pending") outcome_ = verdict;
  }

  // No phone will be asked, but others at the same address must not keep the admin from a code.
  void crowdOut(const Outcome &verdict) {
    if (!crowdedOut_ && mayTakeCode())
      prompt_.tell(verdict.getRefusalMessage() + ", so only a code works");
    crowdedOut_ = true;
    nextCall_ = INT64_MAX;
  }

  void cutOff(const string &problem) {
    if (login_.kind == Kind::kTest) throw Refusal(problem);
    if (login_.kind == Kind::kUnattended) return settleHere({"loggedOnly", "unattended", "", ""});
    const State &state = service_.state();
    if (state.disabled && !state.lapsed && service_.configured() && !reported_) {
      return settleHere({"loggedOnly", "disabled", "", ""});
    }
    if (reach_ != Reach::kCutOff) prompt_.tell(problem);
    nextCall_ = elapsed() + (reach_ == Reach::kCutOff ? 1000 : 100);
    reach_ = Reach::kCutOff;
  }

  bool mayTakeCode() const { return promptDue_ || prompt_.isOpen(); }

  // No phone has heard of this login, and nobody can type a code.
  bool isHopeless() const {
    return reach_ == Reach::kCutOff && !reported_ && !mayTakeCode() && elapsed() >= kRestartGraceMs;
  }

  void offerCodes() const {
    if (prompt_.isOpen()) {
      say("for an offline code, use challenge " + challenge_.substr(0, 3) + " " +
          challenge_.substr(3) + " (window " + to_string(service_.state().windowSec) + " s)");
    } else if (login_.hasTerminal) {
      say("input is already waiting, so no code can be typed in this login");
    }
  }

  void end(const string &reason) {
    if (reach_ == Reach::kOnline) {
      const Fields answer = service_.ask("withdraw", {{"id", login_.id}, {"reason", reason}});
      // A tap in the last moment counts, but not for a client that has gone.
      if (reason == "timeout") hear(answer);
      if (!outcome_ && service::isOk(answer)) outcome_ = expired(reason);
    }
    if (outcome_) return;
    settleHere(expired(reason));
    // The report may have arrived, although its answer has not.
    if (reach_ == Reach::kUnknown) service_.ask("sync", {});
  }

  void settleHere(const Outcome &outcome) {
    logLater(folders_, login_, outcome);
    outcome_ = outcome;
  }

  // People type passwords at any prompt, so only a well-formed code goes further than this.
  void takeCode(const string &code) {
    try {
      if (codes::isResponse(code)) return takeResponse(code);
      if (codes::isEmergencyKey(code)) return takeKey(code);
      if (code.empty()) return;
      throw Refusal("type the 8-digit response or an emergency key, not a password");
    } catch (const Refusal &problem) {
      if (!outcome_) prompt_.tell(problem.what());
    }
  }

  // The service's word on a code, or nothing if the gate has to judge it alone.
  optional<string> askAboutCode(Fields request) {
    if (reach_ != Reach::kOnline) return nullopt;
    request.add("id", login_.id);
    const Fields answer = service_.ask("code", request);
    hear(answer);
    if (reach_ != Reach::kOnline) return nullopt;
    return answer["code"];
  }

  ledger::Ledger openLedger() const { return {folders_, service_.state()}; }

  void takeResponse(const string &typed) {
    if (responseTries_ == 0)
      throw Refusal("no tries are left; log in again, or type an emergency key");
    if (!openLedger().takeTry(login_.user.uid)) {
      throw Refusal(
          "too many wrong responses for this user; wait an hour, or type an emergency key");
    }
    --responseTries_;
    const State &state = service_.state();
    const auto word = askAboutCode(
        {{"challenge", challenge_}, {"response", typed}, {"window", to_string(state.windowSec)}});
    if (!word && state.lapsed) {
      throw Refusal(
          "offline codes have lapsed, as this server has not synced; type an emergency key");
    }
    const auto device = codes::deviceBehind(typed, state, service_.serverId(), challenge_);
    const bool right = word ? *word == "accepted" : device.has_value();
    if (!right || !openLedger().spendResponse(challenge_, typed)) {
      throw Refusal("that response is wrong, too old or already used (tries left: " +
                    to_string(responseTries_) + ")");
    }
    openLedger().refundTry(login_.user.uid);
    if (!word) settleHere({"approved", "offline", "", *device});
  }

  // The key may be from a set that was made while this login waited.
  optional<codes::Key> findKey(const string &typed) {
    if (auto key = codes::findKey(typed, service_.state())) return key;
    const string searched = service_.state().revision;
    if (reach_ == Reach::kOnline) service_.ask("sync", {});
    if (service_.state().revision == searched) return nullopt;
    return codes::findKey(typed, service_.state());
  }

  // The key is spent here before anyone is asked or admitted, so no crash can bring it back.
  void takeKey(const string &typed) {
    sys::sleepUntil(nextKey_);
    nextKey_ = sys::uptimeMs() + kKeyPaceMs;
    const auto key = findKey(typed);
    bool unspent = key.has_value();
    const bool recorded =
        key && succeeds([&] { unspent = openLedger().spendKey(key->proof, login_.id); });
    const auto word = unspent ? askAboutCode({{"proof", text::hex(key->proof)}}) : "wrong";
    if (word == "accepted") return;
    if (word) throw Refusal("that emergency key is wrong or already used");
    if (!recorded) throw Refusal("cannot record the key as used in " + folders_.ledger());
    settleHere({"approved", "emergency", "", key->setId});
  }

  const Folders &folders_;
  Service &service_;
  const client::Watch &client_;
  const Login &login_;
  const int64_t started_ = sys::uptimeMs();
  const string challenge_ = codes::randomChallenge();
  terminal::Prompt prompt_;
  Reach reach_ = Reach::kUnknown;
  bool reported_ = false;
  bool crowdedOut_ = false;
  bool promptDue_ = login_.hasTerminal;
  bool referenceShown_ = false;
  bool codesOffered_ = false;
  int responseTries_ = kResponseTries;
  int64_t nextCall_ = 0;
  int64_t nextKey_ = 0;
  optional<Outcome> outcome_;
};

}  // namespace attempt

// =================================================================================================
namespace accounts {

// Those in the password file, and those from a directory that have passed the gate before.
vector<User> all(const Folders &folders, const User &self) {
  if (!folders.installed) return {self};
  std::map<string, User> byName;
  setpwent();
  while (const auto user = users::from(getpwent())) byName.emplace(user->name, *user);
  endpwent();
  for (const string &name : sys::namesIn(folders.sshdAnswers())) {
    if (const auto user = users::named(text::unhex(name))) byName.emplace(user->name, *user);
  }
  vector<User> found;
  found.reserve(byName.size());
  for (const auto &entry : byName) found.push_back(entry.second);
  return found;
}

bool hasWorkingShell(const User &user) {
  const List unable{"nologin",   "false", "true", "sync", "shutdown", "halt",
                    "git-shell", "rbash", "rksh", "rzsh", "rssh",     "scponly"};
  return !text::isOneOf(text::baseName(user.shell), unable) && sys::exists(user.shell);
}

// Why the forced command cannot start for this account, if it cannot.
optional<string> obstacle(const User &user, const Fields &config) {
  if (sshd::isSet(config, "chrootdirectory")) return "its ChrootDirectory hides the gate";
  if (!hasWorkingShell(user)) return "its shell, " + user.shell + ", cannot start the gate";
  return nullopt;
}

bool passesUserLists(const User &user, const Fields &config) {
  List groups;
  for (const gid_t gid : users::groupsOf(user)) {
    if (const group *entry = getgrgid(gid)) groups.emplace_back(entry->gr_name);
  }
  List allowed = config.all("allowusers");
  for (string &pattern : allowed) pattern = pattern.substr(0, pattern.rfind('@'));
  return !text::anyMatches(config.all("denyusers"), {user.name}) &&
         !text::anyMatches(config.all("denygroups"), groups) &&
         (allowed.empty() || text::anyMatches(allowed, {user.name})) &&
         (!config.has("allowgroups") || text::anyMatches(config.all("allowgroups"), groups));
}

bool hasPassword(const User &user, const Fields &config) {
  if (user.uid == 0 && config["permitrootlogin"] != "yes") return false;
  const spwd *shadow = getspnam(user.name.c_str());
  return shadow != nullptr && *shadow->sp_pwdp == '$' &&
         (config["passwordauthentication"] == "yes" ||
          config["kbdinteractiveauthentication"] == "yes");
}

// Whether anyone seems able to pass SSH authentication as this user.
bool isInUse(const User &user, const Fields &config) {
  if ((user.uid == 0 && config["permitrootlogin"] == "no") || !passesUserLists(user, config)) {
    return false;
  }
  const bool keysElsewhere =
      sshd::isSet(config, "trustedusercakeys") || sshd::isSet(config, "authorizedkeyscommand");
  return (keysElsewhere && hasWorkingShell(user)) || hasPassword(user, config) ||
         !sshkey::entriesOf(user, config).empty();
}

// Whether a person can reach the gate's prompt, and then a shell, at this account.
bool takesCodes(const User &user, const Fields &config, const Folders &folders) {
  const bool otherCommand = sshd::isSet(config, "forcecommand") &&
                            config["forcecommand"] != rules::forcedCommand(folders);
  if (otherCommand || config["permittty"] == "no" || obstacle(user, config)) return false;
  if (user.uid == 0 && config["permitrootlogin"] == "forced-commands-only") return false;
  const bool onlyJobs = restriction::hasOnlyRestrictedKeys(user, config);
  return isInUse(user, config) && (!onlyJobs || hasPassword(user, config));
}

// The files that the user's shell runs even for `shell -c command`.
List startUpFiles(const User &user) {
  const string shell = text::baseName(user.shell);
  const string &home = user.home;
  if (shell == "bash") return {"/etc/bash.bashrc", home + "/.bashrc"};
  if (shell == "zsh") return {"/etc/zshenv", "/etc/zsh/zshenv", home + "/.zshenv"};
  if (shell == "tcsh" || shell == "csh")
    return {"/etc/csh.cshrc", home + "/.tcshrc", home + "/.cshrc"};
  if (shell != "fish") return {};
  List files =
      users::readAs(user, [&] { return sys::expand(home + "/.config/fish/conf.d/*.fish"); });
  files.insert(files.end(), {"/etc/fish/config.fish", home + "/.config/fish/config.fish"});
  return files;
}

// The line of the first `exec PROGRAM` before the usual "return unless interactive".
optional<size_t> earlyExec(const string &script) {
  size_t interactiveTest = 0;
  for (const auto &[number, content] : text::statements(script)) {
    const List words = text::split(content.substr(0, content.find(" #")), " \t;&|()");
    if (text::contains(content, "$-") || text::contains(content, "PS1")) interactiveTest = number;
    const bool tested = interactiveTest != 0 && number - interactiveTest < 4;
    if (tested && text::isOneOf("return", words)) return nullopt;
    for (size_t at = 0; at + 1 < words.size(); ++at) {
      if (words[at] == "exec" && words[at + 1].find_first_of("<>") > 1) return number;
    }
  }
  return nullopt;
}

}  // namespace accounts

// =================================================================================================
namespace audit {

struct Report {
  // One line an account, then what must be mended, then what is only worth knowing.
  List accounts;
  List gaps;
  List notes;
  bool anyGuarded = false;
  bool pamMissing = false;
  // Nothing, when sshd keeps no pid file to tell by.
  optional<bool> awaitsReload;
};

constexpr const char *kReloadNote =
    "sshd has not been reloaded since its settings changed. Fix: systemctl reload ssh (or sshd).";

class Audit {
 public:
  Audit(const Folders &folders, const Settings &settings)
      : folders_(folders),
        settings_(settings),
        directives_(sshd::directives(settings.sshdConfig)),
        ours_(std::find_if(directives_.begin(), directives_.end(), [&](const auto &each) {
          std::error_code missing;
          return std::filesystem::equivalent(each.file, folders.rules(), missing);
        })) {}

  Report run(const User &self) {
    noting([&] { checkInstallation(); });
    noting([&] { named_ = rules::read(folders_).named; });
    checkAddedLine();
    checkOtherLines();
    for (const User &user : accounts::all(folders_, self)) noting([&] { checkAccount(user); });
    for (const auto &key : settings_.unattended) noting([&] { checkUnattended(key); });
    if (report_.awaitsReload.value_or(false)) note(kReloadNote);
    return report_;
  }

 private:
  void gap(const string &problem, const string &fix) {
    const string sentence = problem + "." + (fix.empty() ? "" : " Fix: " + fix + ".");
    if (!text::isOneOf(sentence, report_.gaps)) report_.gaps.push_back(sentence);
    ++gapsSeen_;
  }

  void note(const string &sentence) {
    if (!text::isOneOf(sentence, report_.notes)) report_.notes.push_back(sentence);
  }

  // What cannot be checked is a gap, and the rest is checked all the same.
  void noting(const std::function<void()> &check) {
    try {
      check();
    } catch (const Refusal &problem) {
      gap(problem.what(), "");
    }
  }

  static string connectionGuard(const string &name) {
    return "give it the connection guard (shellnod-gate guard-connection " + name + ")";
  }

  Fields configOf(const User &user) const {
    return sshd::querySettings(user, {settings_.sshdConfig, {}, nullopt}, folders_);
  }

  void checkInstallation() {
    if (!settings_.fault.empty()) gap(settings_.fault, "");
    settings::loadIdentity(folders_);
    if (isReleased_)
      gap("This server was removed in the app, so nothing is asked", "enroll it again");
    folders_.requireRootOnly(folders_.var);
    ledger::reserveSpace(folders_);
    if (!folders_.installed) return;
    const auto program = sys::status(settings::kInstalledProgram);
    struct statvfs mount {};
    if (!program || program->st_uid != 0 || (program->st_mode & 04023) != 04001 ||
        statvfs(settings::kInstalledProgram, &mount) != 0 || (mount.f_flag & ST_NOSUID) != 0) {
      gap(string(settings::kInstalledProgram) + " cannot run as setuid root, so logins would fail",
          "install -m 4755 shellnod-gate /usr/local/sbin/, on a file system without nosuid");
    }
    if (sys::firstExisting({"/usr/sbin/cron", "/usr/sbin/crond"}).empty()) {
      note("cron is not installed, so this server syncs only when someone logs in.");
    }
  }

  // The Include that brought in the gate's rules, if any did.
  const sshd::Directive *addedLine() const {
    return ours_ == directives_.end() || ours_ == directives_.begin() ? nullptr : &*(ours_ - 1);
  }

  void checkAddedLine() {
    if (addedLine() == nullptr) {
      gap("sshd does not include " + folders_.rules(),
          sys::exists(folders_.rules())
              ? "end " + settings_.sshdConfig + " with the line `Include " + folders_.rules() + "`"
              : "that file is missing, and sshd skips it silently; enroll again");
    } else if (!addedLine()->match.empty()) {
      gap(addedLine()->place() + ": the Include stands inside `Match " + addedLine()->match +
              "`, and guards nobody else",
          "put the line `Match all` before it");
    }
  }

  // What `sshd -T` cannot show: a line that the gate's overrides, or that wins from some addresses.
  void checkOtherLines() {
    for (auto each = directives_.begin(); each != directives_.end(); ++each) {
      if (ours_ != directives_.end() && each->file == ours_->file) continue;
      const bool forces = each->keyword == "forcecommand";
      if (each < ours_ && sshd::dependsOnOrigin(*each) && (forces || contradicts(*each))) {
        gap(each->place() + ": `Match " + each->match + "` sets " +
                (forces ? "its own ForceCommand" : each->keyword) + ", which wins over the gate's",
            "remove that line");
      } else if (forces && text::lower(each->value) != "none" &&
                 (each->match.empty() || each > ours_)) {
        gap(each->place() + ": the gate replaces this ForceCommand, which then restricts nobody",
            "move it to a Match block before the Include, and give its accounts the connection "
            "guard");
      }
    }
  }

  static bool contradicts(const sshd::Directive &directive) {
    const auto &ours = rules::besideTheCommand();
    return std::any_of(ours.begin(), ours.end(), [&](const Fields::Pair &rule) {
      return text::lower(rule.first) == directive.keyword &&
             text::lower(directive.value) != rule.second;
    });
  }

  void checkAccount(const User &user) {
    const Fields config = configOf(user);
    const bool named = named_.count(user.name) != 0;
    const bool inUse = accounts::isInUse(user, config);
    const bool systemAccount = user.uid < 1000 || user.uid == 65534;
    if (!named && !inUse && systemAccount && !accounts::hasWorkingShell(user)) return;
    checkReload(config);

    const size_t gapsBefore = gapsSeen_;
    const auto obstacle = accounts::obstacle(user, config);
    const bool runsGate = named ? checkConnectionGuard(config) : checkForcedCommand(user, config);
    string verdict = named ? "guarded (connection guard)" : "guarded";
    if (!runsGate || isReleased_ || gapsSeen_ != gapsBefore) verdict = "NOT GUARDED";
    if (!named && obstacle) {
      if (runsGate) verdict = "cannot log in: " + *obstacle;
      const string problem = user.name + " cannot log in under the gate: " + *obstacle;
      if (inUse) {
        gap(problem, connectionGuard(user.name));
      } else {
        note(problem + ". If it needs SSH, " + connectionGuard(user.name) + ".");
      }
    }
    report_.anyGuarded |= runsGate;
    report_.accounts.push_back(user.name + ": " + verdict);
  }

  // sshd writes its pid file each time that it starts or reloads.
  void checkReload(const Fields &config) {
    const auto loaded = sys::status(config["pidfile"]);
    if (!loaded || addedLine() == nullptr) return;
    const auto isNewer = [&](const string &file) {
      const auto changed = sys::status(file);
      return changed && sys::nanoseconds(changed->st_mtim) > sys::nanoseconds(loaded->st_mtim);
    };
    report_.awaitsReload = isNewer(addedLine()->file) || isNewer(folders_.rules());
  }

  // These two return whether sshd starts the gate for the account.
  bool checkConnectionGuard(const Fields &config) {
    if (pam::runsGate(config)) return true;
    report_.pamMissing = true;
    gap("PAM does not run the gate, so nothing guards " +
            text::join({named_.begin(), named_.end()}, ", "),
        pam::howToAdd());
    return false;
  }

  bool checkForcedCommand(const User &user, const Fields &config) {
    checkEnvironment(config);
    checkStartUpFiles(user);
    checkKeySources(user, config);
    const bool asks = config["forcecommand"] == rules::forcedCommand(folders_);
    if (addedLine() == nullptr || (!asks && !addedLine()->match.empty())) return false;
    const auto overridden = [&](const string &keyword) {
      gap(user.name + " gets `" + keyword + " " + config[text::lower(keyword)] +
              "` from an earlier Match block, which wins over the gate's",
          "remove that line, or " + connectionGuard(user.name));
    };
    if (!asks) overridden("ForceCommand");
    for (const auto &[keyword, value] : rules::besideTheCommand()) {
      if (config[text::lower(keyword)] != value) overridden(keyword);
    }
    return asks;
  }

  // With any of these, the shell runs the client's code before it starts the gate.
  void checkEnvironment(const Fields &config) {
    const List steering{
        "BASH_ENV",      "BASH_FUNC_exec%%", "ENV",        "GCONV_PATH", "HOME",
        "LD_AUDIT",      "LD_LIBRARY_PATH",  "LD_PRELOAD", "PS4",        "SHELLOPTS",
        "SSH_USER_AUTH", "XDG_CONFIG_HOME",  "ZDOTDIR"};
    for (const string &pattern : config.all("acceptenv")) {
      if (!text::anyMatches({pattern}, steering)) continue;
      gap("`AcceptEnv " + pattern + "` lets a client steer the shell before the gate starts",
          "accept only harmless names, such as LANG and LC_*, or use the connection guard");
    }
    const string permitted = config["permituserenvironment"];
    if (permitted == "yes" || text::anyMatches(text::split(permitted, ","), steering)) {
      gap("`PermitUserEnvironment " + permitted +
              "` lets a user steer the shell before the gate starts",
          "set it to no, or use the connection guard");
    }
  }

  void checkStartUpFiles(const User &user) {
    for (const string &file : accounts::startUpFiles(user)) {
      if (const auto line = accounts::earlyExec(users::readFileAs(user, file))) {
        gap(file + ", line " + to_string(*line) + ": this exec runs before the gate and skips it",
            "run it in interactive shells only, or " + connectionGuard(user.name));
      }
    }
  }

  void checkKeySources(const User &user, const Fields &config) {
    for (const char *source : {"AuthorizedKeysCommand", "AuthorizedPrincipalsCommand"}) {
      if (settings_.externalKeysUnrestricted || !sshd::isSet(config, text::lower(source))) continue;
      gap(string("The gate cannot see the options that ") + source + " gives a key, and refuses it",
          "if none has a command=, set `external_keys_unrestricted = yes` in " +
              folders_.settings());
    }
    if (restriction::mayHideCommand(user, config, true) && accounts::hasWorkingShell(user)) {
      note(user.name +
           " is refused while /tmp is full, since sshd then cannot say which key was used. To "
           "prevent that, add no-pty to its command= keys, or keep /tmp on its own file system.");
    }
  }

  void checkUnattended(const settings::UnattendedKey &key) {
    const auto user = users::named(key.user);
    const auto entries = user ? sshkey::entriesOf(*user, configOf(*user)) : vector<sshkey::Entry>();
    const auto found = std::find_if(entries.begin(), entries.end(), [&](const auto &entry) {
      return entry.options.command && crypto::sha256(entry.blob) == key.digest;
    });
    const string place = "gate.conf, line " + to_string(key.line) + ": ";
    if (found == entries.end()) {
      gap(place + key.user + " has no such key with a command=, so it is not unattended",
          "check the user and the fingerprint, and give the key a command= in authorized_keys");
    } else if (named_.count(key.user) != 0 &&
               restriction::opensTunnels(found->options, configOf(*user))) {
      gap(place + "this key could open tunnels, so it is not unattended",
          "add `restrict` to its options in authorized_keys, and leave PermitTunnel off");
    } else {
      note(place + "one unattended key of " + key.user + " is never asked.");
    }
  }

  const Folders &folders_;
  const Settings &settings_;
  const vector<sshd::Directive> directives_;
  // The first line of the gate's own rules among them.
  const vector<sshd::Directive>::const_iterator ours_;
  const bool isReleased_ = sys::exists(folders_.released());
  std::set<string> named_;
  Report report_;
  size_t gapsSeen_ = 0;
};

// The keys by which `sync` tells the service.
Fields summary(const Report &report) {
  List findings = report.gaps;
  if (report.awaitsReload.value_or(false)) findings.emplace_back(kReloadNote);
  string guard = findings.empty() ? "ok" : "gaps";
  if (!report.anyGuarded) guard = "off";
  if (report.pamMissing) guard = "pamMissing";
  Fields content{{"hostname", service::hostname()}, {"guard", guard}};
  findings.resize(std::min<size_t>(findings.size(), 20));
  for (const string &finding : findings) content.add("finding", finding.substr(0, 500));
  return content;
}

}  // namespace audit

// =================================================================================================
namespace verbs {

constexpr const char *kUsage =
    "Usage: shellnod-gate COMMAND\n"
    "\n"
    "  enroll URL [--ca-file FILE] [--proxy URL]  join a group, with the code from the app\n"
    "  test                                       send a real request to the phone\n"
    "  check                                      say whether each account is guarded\n"
    "  sync                                       exchange news with the service\n"
    "  guard-connection [--remove] USER...        approve whole connections, tunnels included\n"
    "  pam                                        what sshd's PAM file runs for those accounts\n"
    "\n"
    "With no command, as sshd starts it, it guards one session.\n";

struct Context {
  const Caller &caller;
  const Folders &folders;
  List arguments;
};

void print(const string &line) { sys::writeAll(STDOUT_FILENO, text::printable(line) + "\n"); }

void printSection(const string &title, const List &lines) {
  if (lines.empty()) return;
  print(title);
  for (const string &line : lines) print("  " + line);
}

void printReport(const audit::Report &report) {
  printSection("Accounts", report.accounts);
  printSection("Gaps", report.gaps);
  printSection("Notes", report.notes);
  if (report.gaps.empty()) print("No gaps.");
}

int check(const Context &context) {
  const Settings settings = settings::load(context.folders);
  const audit::Report report = audit::Audit(context.folders, settings).run(context.caller.user());
  printReport(report);
  // So that the app shows the same at once. The result here does not depend on the service.
  succeeds([&] { Service(context.folders, settings, 0).syncAll(audit::summary(report)); });
  return report.gaps.empty() ? 0 : 1;
}

audit::Report auditAndSync(const Context &context) {
  const Settings settings = settings::load(context.folders);
  audit::Report report = audit::Audit(context.folders, settings).run(context.caller.user());
  Service(context.folders, settings, 0).syncAll(audit::summary(report));
  return report;
}

int sync(const Context &context) {
  if (!auditAndSync(context).awaitsReload.value_or(true)) rules::forgetReturning(context.folders);
  const bool released = sys::exists(context.folders.released());
  print(released ? "This server was removed in the app. Its logins are no longer checked."
                 : "Synced.");
  return 0;
}

int test(const Context &context) {
  const auto connection = connection::find(context.caller).value_or(Connection());
  const attempt::Login login{context.caller.user(), connection.address(), "other",
                             attempt::Kind::kTest};
  Service service(context.folders, settings::load(context.folders), 0);
  const client::Watch client(nullopt);
  const attempt::Outcome outcome = attempt::Attempt(context.folders, service, client, login).run();
  if (service.released()) throw Refusal("enroll it again to guard it");
  if (!outcome.admits()) throw Refusal(outcome.getRefusalMessage());
  print("Approved. This server, the service and your phone work together.");
  return 0;
}

// Checks everything before it changes anything.
void requireGuardable(const Context &context, const List &names, const std::set<string> &named) {
  const Folders &folders = context.folders;
  const sshd::Question question{settings::load(folders).sshdConfig, {}, nullopt};
  for (const string &name : names) {
    const auto user = users::named(name);
    if (!user || user->name != name) throw Refusal("there is no account called " + name);
    if (text::printable(name).find_first_of(" ,*?!\"'\\#=") != string::npos) {
      throw Refusal("sshd's Match cannot safely name the account " + name);
    }
    if (!folders.installed || !pam::runsGate(sshd::querySettings(*user, question, folders))) {
      throw Refusal("PAM does not run the gate yet. First " + pam::howToAdd());
    }
  }
  for (const User &user : accounts::all(folders, context.caller.user())) {
    if (named.count(user.name) != 0 || !accounts::hasWorkingShell(user)) continue;
    if (accounts::takesCodes(user, sshd::querySettings(user, question, folders), folders)) return;
  }
  throw Refusal(
      "that is the last account at which an offline code or an emergency key can be typed. Keep "
      "one account with a shell and an SSH key under the forced command");
}

int guardConnection(const Context &context) {
  List names = context.arguments;
  const bool removing = !names.empty() && names[0] == "--remove";
  if (removing) names.erase(names.begin());
  if (names.empty()) throw Refusal("name at least one account");
  rules::ConnectionGuarded guarded = rules::read(context.folders);
  for (const string &name : names) {
    if (removing && guarded.named.erase(name) == 0)
      throw Refusal(name + " has no connection guard");
    guarded.returning.erase(name);
    (removing ? guarded.returning : guarded.named).insert(name);
  }
  if (!removing) requireGuardable(context, names, guarded.named);
  rules::write(context.folders, guarded);
  for (const string &name : names) unlink(sshd::answerFile(context.folders, name).c_str());
  const string list = text::join({guarded.named.begin(), guarded.named.end()}, ", ");
  print("Accounts with the connection guard: " + (list.empty() ? "none" : list));
  print("Now reload sshd: systemctl reload ssh (or sshd)");
  return 0;
}

}  // namespace verbs

// =================================================================================================
namespace enrollment {

using verbs::print;

// The lines of gate.conf that the command line gives.
Settings parseArguments(const List &arguments) {
  Settings given;
  for (size_t at = 0; at < arguments.size(); ++at) {
    auto [name, value] = text::cut(arguments[at], "=");
    const bool isOption = name == "--ca-file" || name == "--proxy";
    if (isOption && value.empty() && ++at < arguments.size()) value = arguments[at];
    if (isOption && value.empty()) throw Refusal(name + " needs a value");
    if (name == "--ca-file") {
      given.caFile = value;
    } else if (name == "--proxy") {
      given.proxy = settings::parseUrl(value, "http");
    } else if (given.url.host.empty() && name[0] != '-') {
      given.url = settings::parseUrl(arguments[at], "https");
    } else {
      throw Refusal("enroll does not take " + name);
    }
  }
  if (given.url.host.empty())
    throw Refusal("enroll needs the service's address, as the app shows it");
  return given;
}

string readCode() {
  if (isatty(STDIN_FILENO) == 1) sys::writeAll(STDERR_FILENO, "Enrollment code from the app: ");
  string typed;
  while (!text::contains(typed, "\n") && typed.size() < 256) {
    if (!sys::readMore(STDIN_FILENO, typed)) break;
  }
  string code = codes::normalizeCode(typed);
  if (codes::isEnrollmentCode(code)) return code;
  throw Refusal("an enrollment code has 8 letters and digits. The app shows one under Add server");
}

// Runs before the code is redeemed, so that an unwritable directory does not waste it.
void createDirectories(const Folders &folders) {
  for (const string &path :
       {folders.etc, folders.var, folders.queue(), folders.connections(), folders.sshdAnswers()}) {
    const mode_t mode = path == folders.etc && folders.installed ? 0755 : 0700;
    sys::require(
        mkdir(path.c_str(), mode) == 0 || (errno == EEXIST && chmod(path.c_str(), mode) == 0),
        "create " + path);
    folders.requireRootOnly(path);
  }
  ledger::reserveSpace(folders);
}

// Replaces url, proxy and ca_file in gate.conf, and keeps its other lines.
void writeSettings(const Folders &folders, const Settings &given) {
  string file = "url = " + given.url.whole + "\n";
  if (given.proxy) file += "proxy = " + given.proxy->whole + "\n";
  if (!given.caFile.empty()) {
    sys::writeFile(folders.etc + "/ca.pem", sys::readFile(given.caFile).value_or(""), 0644);
    file += "ca_file = " + folders.etc + "/ca.pem\n";
  }
  const string oldFile = sys::readFile(folders.settings()).value_or("");
  for (const string &line : text::split(settings::normalizeWhitespace(oldFile), "\n")) {
    const string key = settings::parseLine(line).first;
    if (!text::isOneOf(key, {"url", "proxy", "ca_file"})) file += line + "\n";
  }
  sys::writeFile(folders.settings(), file);
}

void writeCronEntry() {
  mkdir("/etc/cron.d", 0755);
  const string entry = string("*/5 * * * * root ") + settings::kInstalledProgram + " sync";
  sys::writeFile("/etc/cron.d/shellnod", entry + " >/dev/null 2>&1\n", 0644);
}

void printNextSteps(const Folders &folders) {
  const string configFile = settings::load(folders).sshdConfig;
  const auto directives = sshd::directives(configFile);
  const bool endsInMatch = !directives.empty() && directives.back().file == configFile &&
                           !directives.back().match.empty();
  print("");
  print("Keep this session open. Run `shellnod-gate test`, then end " + configFile + " with:");
  print("");
  if (endsInMatch) print("    Match all");
  print("    Include " + folders.rules());
  print("");
  print("Then run `shellnod-gate check` and reload sshd. The line also closes tunnels, agent and");
  print("X11 forwarding, in every mode; `shellnod-gate guard-connection` reopens them.");
}

int enroll(const verbs::Context &context) {
  const Folders &folders = context.folders;
  const Settings given = parseArguments(context.arguments);
  if (!given.caFile.empty())
    sys::require(sys::readFile(given.caFile).has_value(), "read " + given.caFile);
  createDirectories(folders);
  const Fields request{{"code", readCode()}, {"hostname", service::hostname()}};
  courier::Courier courier(given, "", 0);
  courier.send("enroll", request, service::kPatienceMs);
  const Fields answer = courier.await();
  if (!service::isOk(answer) || !answer.has("secret")) throw Refusal(service::problemIn(answer));

  unlink(folders.released().c_str());
  unlink(folders.state().c_str());
  writeSettings(folders, given);
  fields::store(folders.identity(), {{"server", answer["server"]},
                                     {"secret", answer["secret"]},
                                     {"release_hash", answer["release_hash"]}});
  rules::write(folders,
               sys::exists(folders.rules()) ? rules::read(folders) : rules::ConnectionGuarded());
  if (folders.installed) writeCronEntry();
  print("Enrolled as " + answer["name"] + " in the group " + answer["group"] + ".");
  print("");
  verbs::printReport(verbs::auditAndSync(context));
  printNextSteps(folders);
  return 0;
}

}  // namespace enrollment

// =================================================================================================
namespace entrance {

// Everything about one login, up to the moment at which it is admitted or refused.
class Entrance {
 public:
  Entrance(const Caller &caller, const Folders &folders, const User &user)
      : caller_(caller), folders_(folders), user_(user), connection_(connection::require(caller)) {}

  // Returns the plan for the session, and only if it is admitted.
  Fields admitSession() {
    optional<Fields> record = approvalOfConnection();
    if (!record) record = askForSession();
    // PAM admitted the connection, and sshd has not been reloaded to exclude this account yet.
    if (!record->has("planned")) {
      const bool isUnattended = plan(*record, settings::load(folders_)).unattended;
      if ((*record)["admitted_by"] == "unattended" && !isUnattended) {
        throw Refusal("this connection was admitted for an unattended key only");
      }
    }
    if (client_.isGone()) throw Refusal(attempt::expired("withdrawn").getRefusalMessage());
    return *record;
  }

  // Returns only if the connection is admitted. sshd itself then applies a key's command=.
  void admitConnection() {
    const Settings settings = settings::load(folders_);
    Service service(folders_, settings, user_.uid);
    attempt::Login login{user_, connection_.address(), "other"};
    const string authInfo = caller_.variable("SSH_AUTH_INFO_0").value_or("");
    succeeds([&] {
      if (settings.unattended.empty()) return;
      const Fields config = sshdSettings(settings);
      const auto found =
          restriction::Finder(user_, config, settings, connection_.link).of(authInfo);
      if (found.unattended && !found.opensTunnels) login.kind = attempt::Kind::kUnattended;
    });
    Fields record;
    decide(service, login, record);
  }

 private:
  Fields sshdSettings(const Settings &settings) const {
    return sshd::settingsInEffect(user_, sshd::about(connection_, settings), folders_);
  }

  // Returns nothing once it is this session's turn to ask.
  optional<Fields> approvalOfConnection() {
    const int64_t arrived = sys::uptimeMs();
    for (;;) {
      const bool ourTurn = grant_.takeTurn();
      if (auto record = grant_.use()) return record;
      if (const auto refusal = grant_.refusalSince(arrived)) throw Refusal(*refusal);
      if (ourTurn) return nullopt;
      if (client_.isGone(20)) throw Refusal(attempt::expired("withdrawn").getRefusalMessage());
    }
  }

  restriction::Restriction plan(Fields &record, const Settings &settings) const {
    const Fields config = sshdSettings(settings);
    const string authInfo =
        users::readFileAs(user_, caller_.variable("SSH_USER_AUTH").value_or(""));
    auto restriction = restriction::Finder(user_, config, settings, connection_.link).of(authInfo);
    session::addPlan(record, restriction, config);
    return restriction;
  }

  Fields askForSession() {
    const Settings settings = settings::load(folders_);
    Service service(folders_, settings, user_.uid);
    attempt::Login login{user_, connection_.address(), "other"};
    Fields record;
    try {
      if (plan(record, settings).unattended) login.kind = attempt::Kind::kUnattended;
    } catch (const Refusal &) {
      attempt::logLater(folders_, login, attempt::expired("refused"));
      service.ask("sync", {});
      throw;
    }
    login.type =
        session::typeOf(caller_.variable("SSH_ORIGINAL_COMMAND"), record.has("restricted_to"));
    login.hasTerminal = terminal::isPresent();
    decide(service, login, record);
    return record;
  }

  // Leaves the outcome for the connection's other sessions, and throws unless it admits.
  void decide(Service &service, const attempt::Login &login, Fields &record) {
    const attempt::Outcome outcome = attempt::Attempt(folders_, service, client_, login).run();
    if (!outcome.admits()) {
      if (outcome.reason != "withdrawn") grant_.write({{"refused", outcome.getRefusalMessage()}});
      throw Refusal(outcome.getRefusalMessage());
    }
    const string unasked = login.kind == attempt::Kind::kUnattended ? "unattended" : "disabled";
    record.add("admitted_by", outcome.status == "loggedOnly" ? unasked : outcome.approver);
    record.add("login", login.id);
    grant_.write(record);
  }

  const Caller &caller_;
  const Folders &folders_;
  const User &user_;
  const Connection connection_;
  const client::Watch client_{connection_.link};
  grant::File grant_{folders_, connection_};
};

[[noreturn]] void guardSession(const Caller &caller, const Folders &folders) {
  if (folders.installed && geteuid() != 0) throw Refusal("the gate is not installed setuid root");
  folders.requireRootOnly(folders.var);
  const User user = caller.user();
  const Fields plan = Entrance(caller, folders, user).admitSession();
  session::execSession(caller, user, plan);
}

bool hasConnectionGuard(const User &user, const Folders &folders) {
  try {
    const rules::ConnectionGuarded guarded = rules::read(folders);
    return guarded.named.count(user.name) + guarded.returning.count(user.name) > 0;
  } catch (const Refusal &) {
    // With the list gone, only an account that was last seen under the forced command passes.
    const Fields lastSeen = fields::load(sshd::answerFile(folders, user.name)).value_or(Fields());
    return lastSeen["forcecommand"] != rules::forcedCommand(folders);
  }
}

// PAM runs this for every account. Those without the connection guard get the forced command.
int guardConnection(const verbs::Context &context) {
  const auto &[caller, folders, arguments] = context;
  const auto name = caller.variable("PAM_USER");
  if (!name) throw Refusal("`pam` is for sshd's PAM file: " + pam::howToAdd());
  if (caller.variable("PAM_TYPE") == "close_session" || !folders.hasEnrollmentFiles()) return 0;

  const auto user = users::named(*name);
  if (!user) throw Refusal("there is no account called " + *name);
  if (!hasConnectionGuard(*user, folders)) return 0;
  try {
    folders.requireRootOnly(folders.var);
    Entrance(caller, folders, *user).admitConnection();
    return 0;
  } catch (...) {
    // sshd only restricts a connection that PAM refuses, and `ssh -N` would sit there for ever.
    const auto parent = connection::process(to_string(getppid()));
    if (parent && connection::isSshd(*parent)) kill(std::stoi(parent->pid), SIGTERM);
    throw;
  }
}

}  // namespace entrance

int runVerb(const Caller &caller, const Folders &folders, const List &arguments) {
  const std::map<string, int (*)(const verbs::Context &)> verbs{
      {"enroll", enrollment::enroll}, {"guard-connection", verbs::guardConnection},
      {"test", verbs::test},          {"check", verbs::check},
      {"sync", verbs::sync},          {"pam", entrance::guardConnection}};
  const string &name = arguments[0];
  const bool takesArguments = name == "enroll" || name == "guard-connection";
  if (verbs.count(name) == 0 || (arguments.size() > 1 && !takesArguments)) {
    const bool isHelp = text::isOneOf(name, {"--help", "-h", "help"});
    sys::writeAll(isHelp ? STDOUT_FILENO : STDERR_FILENO, verbs::kUsage);
    return isHelp ? 0 : 2;
  }
  if (folders.installed && geteuid() != 0) throw Refusal("`" + name + "` is for root only");
  if (name != "enroll" && name != "pam" && !folders.hasEnrollmentFiles()) {
    throw Refusal("this server is not enrolled. Start with `shellnod-gate enroll URL`");
  }
  // test and pam keep signals blocked, so that they can withdraw their request before they exit.
  if (name != "test" && name != "pam") caller.allowInterrupts();
  return verbs.at(name)({caller, folders, {arguments.begin() + 1, arguments.end()}});
}

}  // namespace

int main(int argc, char **argv) {
  try {
    const Caller caller;
    List arguments(argv + std::min(argc, 1), argv + argc);
    if (caller.gainedRights() && !arguments.empty()) {
      throw Refusal("the gate's commands and options are for root only");
    }
    Folders folders;
    if (arguments.size() > 1 && arguments[0] == "--dir") {
      const string own = std::filesystem::absolute(arguments[1]);
      folders = {own, own, false};
      arguments.erase(arguments.begin(), arguments.begin() + 2);
    }
    if (!arguments.empty()) return runVerb(caller, folders, arguments);
    entrance::guardSession(caller, folders);
  } catch (const std::exception &problem) {
    say(problem.what());
    return 1;
  }
}
