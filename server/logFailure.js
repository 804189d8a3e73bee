/**
 * Logs an error's kind and origin. Its message stays out, because a database or
 * mail server may quote the address or the value that it refused.
 */
export function logFailure(log, task, error) {
  const { name, code, responseCode, stack = '' } = error;
  const frames = stack.match(/(?<=^ {4}at ).*/gm);
  log.error({ task, name, code, responseCode, frames }, 'A task failed.');
}
