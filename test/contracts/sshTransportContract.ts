import { CancelledError, ConnError } from '../../src/lib/errors';
import type {
  ConnectOptions,
  Credential,
  HostKey,
  HostKeyCallback,
  ShellEnd,
  SshProfile,
  SshTransport,
} from '../../src/lib/ssh/SshTransport';

export interface SshTransportFixture {
  /** A transport that is not connected yet. */
  transport: SshTransport;
  profile: SshProfile;
  /** The key that the server presents to `profile`. */
  hostKey: HostKey;
  credential: Credential;
  /** A well-formed credential that the server refuses. */
  wrongCredential: Credential;
  /** Ends the established connection from the server's side. */
  dropConnection: () => void | Promise<void>;
  dispose?: () => void | Promise<void>;
}

async function waitUntil(isDone: () => boolean) {
  const deadline = Date.now() + 20_000;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isDone.toString()}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/**
 * Declares the connection and shell tests that every SshTransport must pass. `createFixture` runs
 * before each test. The file operations are covered by `describeFileSystemContract`.
 */
export function describeSshTransportContract(
  name: string,
  { hasShell }: { hasShell: boolean },
  createFixture: () => SshTransportFixture | Promise<SshTransportFixture>,
) {
  describe(`SshTransport contract: ${name}`, () => {
    let fixture: SshTransportFixture;
    let transport: SshTransport;

    function connect(options: Partial<ConnectOptions> = {}, onHostKey: HostKeyCallback = async () => {}) {
      return transport.connect(fixture.profile, onHostKey, {
        getCredential: async () => fixture.credential,
        answerChallenge: async ({ prompts }) => prompts.map(() => ''),
        ...options,
      });
    }

    beforeEach(async () => {
      fixture = await createFixture();
      transport = fixture.transport;
    });

    afterEach(async () => {
      transport.disconnect();
      await fixture.dispose?.();
    });

    describe('connect', () => {
      it('reports the host key and the server software', async () => {
        const onHostKey = jest.fn(async () => {});
        const serverInfo = await connect({}, onHostKey);
        expect(onHostKey.mock.calls).toEqual([[fixture.hostKey, fixture.profile]]);
        expect(serverInfo).toEqual({ hostKey: fixture.hostKey, software: expect.stringMatching(/\w/) });
      });

      it('reports its steps in order', async () => {
        const steps: string[] = [];
        await connect({ onStep: (step) => steps.push(step) });
        expect(steps).toEqual(['connecting', 'verifyingHost', 'authenticating']);
      });

      it('requests no credential if the host key is refused, and rejects with the same error', async () => {
        const error = new ConnError('HOSTKEY_MISMATCH', 'Host key changed', 'detail');
        const getCredential = jest.fn();
        await expect(connect({ getCredential }, () => Promise.reject(error))).rejects.toEqual(error);
        expect(getCredential).not.toHaveBeenCalled();
      });

      it('fails with AUTH_FAILED, naming the user, the method and the address', async () => {
        const { wrongCredential, profile } = fixture;
        const method = wrongCredential.type === 'password' ? 'password' : 'publickey';
        const attempt = connect({ getCredential: async () => wrongCredential });
        await expect(attempt).rejects.toBeInstanceOf(ConnError);
        await expect(attempt).rejects.toMatchObject({
          code: 'AUTH_FAILED',
          message: `Authentication failed for ${profile.username} (${method})`,
          detail: expect.stringContaining(`${profile.host}:${profile.port}`),
        });
      });

      it('ends the attempt if getCredential rejects', async () => {
        const getCredential = () => Promise.reject(new CancelledError());
        await expect(connect({ getCredential })).rejects.toBeInstanceOf(CancelledError);
      });

      it('rejects with a CancelledError if aborted while a callback is pending', async () => {
        const controller = new AbortController();
        const attempt = connect({ signal: controller.signal }, () => new Promise(() => controller.abort()));
        await expect(attempt).rejects.toBeInstanceOf(CancelledError);
      });

      it('resolves "." to an absolute path', async () => {
        await connect();
        expect(await transport.resolvePath('.')).toMatch(/^\//);
      });
    });

    describe('end of the connection', () => {
      it('rejects pending and later operations with NETWORK_LOST after disconnect', async () => {
        const onConnectionLost = jest.fn();
        await connect({ onConnectionLost });
        const pendingListing = transport.listDir('/');
        transport.disconnect();
        transport.disconnect();
        await expect(pendingListing).rejects.toMatchObject({ code: 'NETWORK_LOST' });
        await expect(transport.stat('/')).rejects.toMatchObject({ code: 'NETWORK_LOST' });
        expect(onConnectionLost).not.toHaveBeenCalled();
      });

      it('reports a dropped connection once', async () => {
        const onConnectionLost = jest.fn();
        await connect({ onConnectionLost });
        await fixture.dropConnection();
        await waitUntil(() => onConnectionLost.mock.calls.length > 0);
        await expect(transport.stat('/')).rejects.toMatchObject({ code: 'NETWORK_LOST' });
        expect(onConnectionLost.mock.calls).toEqual([[expect.objectContaining({ code: 'NETWORK_LOST' })]]);
      });

      it('keeps a live connection after checkConnection', async () => {
        await connect();
        transport.checkConnection();
        expect(await transport.stat('/')).toMatchObject({ kind: 'dir' });
      });
    });

    if (hasShell) {
      describe('shell', () => {
        let output: string;
        let ends: ShellEnd[];

        async function openShell() {
          output = '';
          ends = [];
          await connect();
          const shell = await transport.openShell(100, 30, {
            onData: (bytes) => (output += Buffer.from(bytes).toString()),
            onEnd: (end) => ends.push(end),
          });
          await waitUntil(() => output !== '');
          return shell;
        }

        async function waitForEnds() {
          await waitUntil(() => ends.length > 0);
          return ends;
        }

        it('runs a command and reports the exit code after the output', async () => {
          const shell = await openShell();
          shell.write(Buffer.from('echo a   b\rexit 3\r'));
          expect(await waitForEnds()).toEqual([{ type: 'exited', exitCode: 3 }]);
          expect(output).toContain('a b\r\n');
        });

        it('applies the initial size and a resize', async () => {
          const shell = await openShell();
          shell.write(Buffer.from('stty size\r'));
          await waitUntil(() => output.includes('30 100'));
          shell.resize(61, 17);
          shell.write(Buffer.from('stty size\rexit\r'));
          await waitForEnds();
          expect(output).toContain('17 61');
        });

        it('delivers no output between pause and resume, and loses none', async () => {
          const shell = await openShell();
          shell.pause();
          shell.write(Buffer.from('echo a   b\rexit\r'));
          await transport.stat('/');
          expect(output).not.toContain('echo a');
          shell.resume();
          await waitForEnds();
          expect(output).toContain('a b\r\n');
        });

        it('ends on close and keeps the connection', async () => {
          (await openShell()).close();
          expect(await waitForEnds()).toMatchObject([{ type: 'exited' }]);
          expect(await transport.stat('/')).toMatchObject({ kind: 'dir' });
        });

        it('ends with connectionLost if the connection drops', async () => {
          await openShell();
          await fixture.dropConnection();
          expect(await waitForEnds()).toEqual([{ type: 'connectionLost' }]);
        });
      });
    }
  });
}
