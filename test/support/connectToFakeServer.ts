import type { FakeServer } from '../../dev/fakes/FakeServer';
import { FakeSshTransport } from '../../dev/fakes/FakeSshTransport';
import type { ConnectOptions, SshProfile } from '../../src/lib/ssh/SshTransport';

export const FAKE_PROFILE: SshProfile = {
  id: 'fake-profile',
  host: 'srv.example.test',
  port: 22,
  username: 'deploy',
  keepAliveSec: 0,
  trustedKeyTypes: [],
};

/** Returns a transport that has trusted the host key of `server` and logged in. */
export async function connectToFakeServer(server: FakeServer, options: Partial<ConnectOptions> = {}) {
  const transport = new FakeSshTransport(server);
  await transport.connect(FAKE_PROFILE, async () => {}, {
    getCredential: async () => ({ type: 'password', password: server.password }),
    answerChallenge: async () => [server.oneTimeCode ?? ''],
    ...options,
  });
  return transport;
}
