/** The whole config was refused. `message` is shown to the user. */
export class SshConfigError extends Error {
  override name = 'SshConfigError';
}
