import type { LoginChallenge } from './SshTransport';

/** `Password:`, `Enter your password:`, `deploy@srv's password:`, `Password for deploy@srv:`. */
const PASSWORD_PROMPT_PATTERN =
  /^(?:\S+'s |(?:please )?enter (?:your )?|ldap |unix )?password(?: for (\S+?))?\s*:?$/i;
const ONE_TIME_CODE_PATTERN = /one.?time|\b[th]?otp\b|passcode|\bcode\b|\btoken\b|\b(?:2fa|mfa)\b/i;

/**
 * Returns whether `prompt` asks for the account's password. Only known wordings match, because an
 * unrecognised prompt merely goes to the user, while a wrong match would send the password to it.
 */
export function isPasswordPrompt(
  prompt: LoginChallenge['prompts'][number],
  { hop, title, instructions, prompts }: LoginChallenge,
): boolean {
  const match = PASSWORD_PROMPT_PATTERN.exec(prompt.text.trim());
  if (!match || !prompt.isSecret) return false;
  const [, account = hop.username] = match;
  if (account !== hop.username && !account.startsWith(`${hop.username}@`)) return false;
  return prompts.length > 1 || !ONE_TIME_CODE_PATTERN.test(`${title}\n${instructions}`);
}
