/** Ends as `Password: `, `Continue?` and `[Y/n] ` do. */
const QUESTION = /([:?]|[[(]y(es)?\/no?[\])])\s*$/i;
/** `> `, `quote> ` or a blank line continue a command; `>>> ` and `mysql> ` are not shells. */
const SECONDARY_PROMPT = /^([\w ]*>+)?\s*$/;
const USER_AT_HOST = /[\w.-]+@[\w.-]+/;

/** Returns false if the login stopped at `line` to ask a question, such as for a new password. */
export function isLoginPrompt(line: string): boolean {
  return !QUESTION.test(line);
}

/**
 * Returns whether `line` can be the primary prompt of the shell that showed `loginPrompt`. If that named
 * `user@host`, `line` must too, which rules out psql, gdb and a nested login.
 */
export function isSameShellPrompt(line: string, loginPrompt: string): boolean {
  if (QUESTION.test(line) || SECONDARY_PROMPT.test(line)) return false;
  const userAtHost = USER_AT_HOST.exec(loginPrompt)?.[0];
  return userAtHost === undefined || userAtHost === USER_AT_HOST.exec(line)?.[0];
}
