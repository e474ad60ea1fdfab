import { resolveJumpChain } from '@/lib/profiles/jumpChain';
import {
  createImportDrafts,
  isUsernameNeeded,
  MAX_PROFILE_COUNT,
  planImport,
} from '@/lib/profiles/sshConfig/planImport';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { ProfileDraft } from '@/lib/storage/records';

const GATE: ProfileDraft = {
  id: 'gate-id',
  name: 'Gateway',
  host: 'GATE.test',
  port: 22,
  username: 'ops',
  authMethod: 'password',
  keepAliveSec: 0,
};
const DEFAULTS = { username: 'me', keepAliveSec: 30, importedFrom: 'config' };

function importAliases(text: string, aliases: string[], profiles: ProfileDraft[] = [], defaults = DEFAULTS) {
  const candidates = planImport(text, profiles).candidates.filter(({ alias }) => aliases.includes(alias));
  return createImportDrafts(candidates, profiles, defaults);
}

const listRoute = (drafts: ProfileDraft[]) => resolveJumpChain(drafts[0]!, drafts).map(formatEndpoint);

describe('planImport', () => {
  test('marks a host that reaches a saved account', () => {
    const [candidate] = planImport('Host g\nHostName gate.test\nUser ops', [GATE]).candidates;
    expect(candidate?.duplicate).toEqual({ profileName: 'Gateway', isSameServer: true });
  });

  test('marks a host whose name is in use in another case', () => {
    expect(planImport('Host gateway', [GATE]).candidates[0]?.duplicate).toEqual({
      profileName: 'Gateway',
      isSameServer: false,
    });
  });

  test('does not mark the same address behind a different jump host', () => {
    const [candidate] = planImport('Host g\nHostName gate.test\nUser ops\nProxyJump x@other', [
      GATE,
    ]).candidates;
    expect(candidate?.duplicate).toBeUndefined();
  });

  test('needs a username if only the jump host lacks one', () => {
    expect(planImport('Host web\nUser ops\nProxyJump gate', []).candidates.map(isUsernameNeeded)).toEqual([
      true,
    ]);
  });

  test.each([
    ['Host a\nProxyJump b\nHost b\nProxyJump a', 'Its jump hosts form a loop'],
    ['Host a\nHostName "two words"', '“two words” is not a valid host name'],
    ['Host a\nProxyJump b\nHost b\nPort 0', 'Jump host b is not valid'],
  ])('reports the problem of %j', (text, expectedProblem) => {
    expect(planImport(text, []).candidates[0]?.problem).toBe(expectedProblem);
  });
});

describe('createImportDrafts', () => {
  test('brackets an IPv6 address and records the key that is needed', () => {
    expect(importAliases('Host web\nHostName 2001:db8::1\nIdentityFile ~/.ssh/id', ['web'])).toEqual([
      {
        id: expect.any(String),
        name: 'web',
        host: '[2001:db8::1]',
        port: 22,
        username: 'me',
        authMethod: 'password',
        neededKey: '~/.ssh/id',
        keepAliveSec: 30,
        importedFrom: 'config',
      },
    ]);
  });

  test('throws if a username is missing', () => {
    expect(() => importAliases('Host web', ['web'], [], { ...DEFAULTS, username: ' ' })).toThrow(
      'Enter a username',
    );
  });

  test('refuses more profiles than storage can hold', () => {
    const profiles = Array.from({ length: MAX_PROFILE_COUNT - 1 }, () => GATE);
    expect(importAliases('Host web', ['web'], profiles)).toHaveLength(1);
    expect(() => importAliases('Host web\nProxyJump edge', ['web'], profiles)).toThrow('Select fewer hosts');
  });

  test('keeps names unique without regard to case', () => {
    const drafts = importAliases('Host gateway GATEWAY', ['gateway', 'GATEWAY'], [GATE]);
    expect(drafts.map(({ name }) => name)).toEqual(['gateway 2', 'GATEWAY 3']);
  });

  test('links to a jump host that is imported too', () => {
    const drafts = importAliases('Host web\nProxyJump gate\nHost gate', ['web', 'gate']);
    expect(drafts).toMatchObject([{ name: 'web', jumpProfileId: drafts[1]?.id }, { name: 'gate' }]);
  });

  test('links to a saved jump host', () => {
    expect(importAliases('Host web\nProxyJump ops@gate.test', ['web'], [GATE])).toMatchObject([
      { jumpProfileId: GATE.id },
    ]);
  });

  test('creates a shared jump host once', () => {
    expect(importAliases('Host web db\nProxyJump gate', ['web', 'db']).map(({ name }) => name)).toEqual([
      'web',
      'db',
      'gate',
    ]);
  });

  test('creates a chain in which only the first hop follows its own ProxyJump', () => {
    const text =
      'Host web\nProxyJump a,root@b:2200\nHost a\nProxyJump [::1]:23\nHost b\nHostName b.test\nProxyJump unused';
    expect(listRoute(importAliases(text, ['web']))).toEqual([
      'me@web',
      'root@b.test:2200',
      'me@a',
      'me@[::1]:23',
    ]);
  });

  test('expands tokens in ProxyJump', () => {
    expect(listRoute(importAliases('Host web\nUser ops\nProxyJump %r@gate-%n', ['web']))).toEqual([
      'ops@web',
      'ops@gate-web',
    ]);
  });
});
