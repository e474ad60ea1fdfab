import type { AuthContext, AuthenticationType, KeyboardAuthContext, ParsedKey } from 'ssh2';

import { CancelledError } from '../../../src/lib/errors';
import { Authenticator } from '../../../src/lib/ssh/Authenticator';
import type { Credential } from '../../../src/lib/ssh/SshTransport';
import { connectTransport, createProfile } from '../../support/servers/connectTransport';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { generatePrivateKey, startScriptedServer } from '../../support/servers/startScriptedServer';

const track = registerCleanups(afterEach);
const KEY: Credential = { type: 'privateKey', privateKey: generatePrivateKey() };
const PASSWORD: Credential = { type: 'password', password: 'pässword' };

/** Asks each round in turn, and collects the answers in `answers`. */
async function askRounds(context: KeyboardAuthContext, rounds: string[][], answers: string[][]) {
  for (const round of rounds) {
    const prompts = round.map((prompt) => ({ prompt, echo: false }));
    answers.push(
      await new Promise<string[]>((resolve) => context.prompt(prompts, 'Login', 'Hello', resolve)),
    );
  }
}

async function startInteractiveServer(
  rounds: string[][],
  { methods = ['keyboard-interactive'] as AuthenticationType[], isAccepted = true } = {},
) {
  const answers: string[][] = [];
  const server = await startScriptedServer({
    async authenticate(context) {
      if (context.method !== 'keyboard-interactive') return context.reject(methods);
      await askRounds(context, rounds, answers);
      if (isAccepted) context.accept();
      else context.reject(methods);
    },
  });
  return { server: track(server), answers };
}

/** Starts a server that demands a key, and then leaves the login to `authenticateSecondFactor`. */
async function startTwoFactorServer(
  secondMethod: AuthenticationType,
  authenticateSecondFactor: (context: AuthContext) => void,
) {
  let hasAcceptedKey = false;
  const server = await startScriptedServer({
    authenticate(context) {
      if (hasAcceptedKey) return authenticateSecondFactor(context);
      if (context.method !== 'publickey') return context.reject(['publickey']);
      if (!context.signature) return context.accept();
      hasAcceptedKey = true;
      context.reject([secondMethod], true);
    },
  });
  return track(server);
}

describe('password and key', () => {
  it("passes the server's methods to getCredential", async () => {
    const server = track(await startScriptedServer());
    const getCredential = jest.fn(async () => ({ type: 'password' as const, password: server.password }));
    track(await connectTransport(server, { getCredential }));
    expect(getCredential.mock.calls).toEqual([
      [{ hop: createProfile(server), acceptedMethods: ['publickey', 'password'], isAdditionalFactor: false }],
    ]);
  });

  it.each([
    ['password', PASSWORD],
    ['publickey', KEY],
  ])('sends a refused %s once, and names the accepted methods', async (method, credential) => {
    const server = track(await startScriptedServer());
    await expect(connectTransport(server, { getCredential: async () => credential })).rejects.toMatchObject({
      code: 'AUTH_FAILED',
      message: `Authentication failed for deploy (${method})`,
      detail: `127.0.0.1:${server.port} · Server accepts: publickey, password`,
    });
    expect(server.authRequests.map((request) => request.method)).toEqual(['none', method]);
  });

  it('sends no password to a server that accepts only keys', async () => {
    const server = track(
      await startScriptedServer({ authenticate: (context) => context.reject(['publickey']) }),
    );
    await expect(connectTransport(server)).rejects.toMatchObject({
      message: 'Authentication failed for deploy (password)',
      detail: expect.stringContaining('Server accepts: publickey'),
    });
    expect(server.authRequests.map((request) => request.method)).toEqual(['none']);
  });

  it('requests no credential if the server needs none', async () => {
    const server = track(await startScriptedServer({ authenticate: (context) => context.accept() }));
    const getCredential = jest.fn();
    track(await connectTransport(server, { getCredential }));
    expect(getCredential).not.toHaveBeenCalled();
  });

  it('reports an unreadable key without quoting it', async () => {
    const server = track(await startScriptedServer());
    await expect(
      connectTransport({ ...server, userKey: { privateKey: 'secret text' } }),
    ).rejects.toMatchObject({
      message: 'Authentication failed for deploy (publickey)',
      detail: `127.0.0.1:${server.port} · The private key cannot be read`,
    });
  });

  it('reports an expired password', async () => {
    const authenticate = (context: AuthContext) =>
      context.method === 'password'
        ? context.requestChange('Choose a new one', () => {})
        : context.reject(['password']);
    await expect(connectTransport(track(await startScriptedServer({ authenticate })))).rejects.toMatchObject({
      code: 'AUTH_FAILED',
      detail: expect.stringContaining('The password has expired: Choose a new one'),
    });
  });

  it('passes on the banner', async () => {
    const server = track(await startScriptedServer({ banner: 'Authorised use only' }));
    const onBanner = jest.fn();
    track(await connectTransport(server, { onBanner }));
    expect(onBanner.mock.calls).toEqual([['Authorised use only\r\n', createProfile(server)]]);
  });
});

describe('keyboard-interactive', () => {
  const getCredential = async () => PASSWORD;

  it.each([
    ['a password-only login', [['Password: ']], [['pässword']], []],
    ['rounds without prompts', [[], ['Password: '], []], [[], ['pässword'], []], []],
    ['a password, then a code', [['Password:'], ['Code:']], [['pässword'], ['typed']], ['Code:']],
    ['a code, then a password', [['Code:'], ['Password:']], [['typed'], ['pässword']], ['Code:']],
    [
      'both in one round',
      [['Code:', 'Password:', 'PIN:']],
      [['typed', 'pässword', 'typed']],
      ['Code:', 'PIN:'],
    ],
    ['a one-time password', [['One-time password:']], [['typed']], ['One-time password:']],
    ['a second password prompt', [['Password:'], ['Password:']], [['pässword'], ['typed']], ['Password:']],
  ])('answers %s', async (_name, rounds, expectedAnswers, expectedUserPrompts) => {
    const { server, answers } = await startInteractiveServer(rounds);
    const userPrompts: string[] = [];
    track(
      await connectTransport(server, {
        getCredential,
        async answerChallenge({ prompts }) {
          userPrompts.push(...prompts.map(({ text }) => text));
          return prompts.map(() => 'typed');
        },
      }),
    );
    expect(answers).toEqual(expectedAnswers);
    expect(userPrompts).toEqual(expectedUserPrompts);
  });

  it('does not retry a refused password through the password method', async () => {
    const methods: AuthenticationType[] = ['password', 'keyboard-interactive'];
    const { server } = await startInteractiveServer([['Password:']], { methods, isAccepted: false });
    await expect(connectTransport(server)).rejects.toThrow('Authentication failed for deploy (password)');
    expect(server.authRequests.map((request) => request.method)).toEqual(['none', 'keyboard-interactive']);
  });

  it('uses the password method if keyboard-interactive asks nothing', async () => {
    const authenticate = (context: AuthContext) =>
      context.method === 'password' ? context.accept() : context.reject(['password', 'keyboard-interactive']);
    const server = track(await startScriptedServer({ authenticate }));
    track(await connectTransport(server, { getCredential }));
    expect(server.authRequests.at(-1)).toMatchObject({ method: 'password', password: 'pässword' });
  });

  it('names keyboard-interactive if a code is refused', async () => {
    const { server } = await startInteractiveServer([['Code:']], { isAccepted: false });
    await expect(connectTransport(server, { answerChallenge: async () => ['000000'] })).rejects.toThrow(
      'Authentication failed for deploy (keyboard-interactive)',
    );
  });

  it('waits a minute for a push approval', async () => {
    function authenticate(context: AuthContext) {
      if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
      jest.advanceTimersByTime(60_000);
      context.accept();
    }
    const server = track(await startScriptedServer({ authenticate }));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const attempt = connectTransport(server).then((transport) => transport.disconnect());
    await expect(attempt.finally(jest.useRealTimers)).resolves.toBeUndefined();
  });

  it('ends the attempt if the challenge is dismissed', async () => {
    const { server } = await startInteractiveServer([['Code:']]);
    const answerChallenge = () => Promise.reject(new CancelledError());
    await expect(connectTransport(server, { answerChallenge })).rejects.toBeInstanceOf(CancelledError);
  });
});

describe('two factors', () => {
  it('sends a key, then a code', async () => {
    const answers: string[][] = [];
    const server = await startTwoFactorServer('keyboard-interactive', async (context) => {
      await askRounds(context as KeyboardAuthContext, [['Verification code: ']], answers);
      context.accept();
    });
    const getCredential = jest.fn(async () => KEY);
    const answerChallenge = jest.fn(async () => ['123456']);

    track(await connectTransport(server, { getCredential, answerChallenge }));

    expect(answers).toEqual([['123456']]);
    expect(getCredential).toHaveBeenCalledTimes(1);
    expect(answerChallenge).toHaveBeenCalledWith({
      hop: createProfile(server),
      title: 'Login',
      instructions: 'Hello',
      prompts: [{ text: 'Verification code: ', isSecret: true }],
    });
  });

  it('sends a key, then a password', async () => {
    const server = await startTwoFactorServer('password', (context) => context.accept());
    track(
      await connectTransport(server, {
        getCredential: async (request) => (request.isAdditionalFactor ? PASSWORD : KEY),
      }),
    );
    expect(server.authRequests.at(-1)).toMatchObject({ method: 'password', password: 'pässword' });
  });
});

describe('eraseSecrets', () => {
  async function createErasedRequest(credential: Credential) {
    const authenticator = new Authenticator(createProfile({ host: 'srv', port: 22, username: 'deploy' }), {
      getCredential: async () => credential,
      answerChallenge: jest.fn(),
      onError: jest.fn(),
    });
    const request = await authenticator.chooseRequest(['publickey', 'password'], false);
    authenticator.eraseSecrets();
    return request;
  }

  it('zeroes the password that ssh2 holds', async () => {
    expect(await createErasedRequest(PASSWORD)).toMatchObject({ password: Buffer.alloc(9) });
  });

  it('revokes the key that ssh2 holds', async () => {
    const { key } = (await createErasedRequest(KEY)) as { key: ParsedKey };
    expect(() => key.getPrivatePEM()).toThrow('revoked');
  });
});
