import { MAX_CONFIG_BYTES, parseSshConfig } from '@/lib/profiles/parseSshConfig';

const parseLines = (...lines: string[]) => parseSshConfig(lines.join('\n'));
const parseFirstEntry = (...lines: string[]) => parseLines(...lines).entries[0];

describe('entries', () => {
  test('reads every imported option', () => {
    expect(
      parseLines(
        'Host web',
        'HostName Web.example.test',
        'User deploy',
        'Port 2222',
        'IdentityFile ~/.ssh/a',
        'ProxyJump gate',
      ),
    ).toEqual({
      entries: [
        {
          alias: 'web',
          host: 'web.example.test',
          port: 2222,
          username: 'deploy',
          identityFiles: ['~/.ssh/a'],
          proxyJump: 'gate',
        },
      ],
      skippedCount: 0,
      warnings: [],
    });
  });

  test('defaults to the alias and port 22, and leaves the username undefined', () => {
    expect(parseFirstEntry('Host web')).toEqual({ alias: 'web', host: 'web', port: 22, identityFiles: [] });
  });

  test('returns one entry per concrete alias, once', () => {
    const { entries } = parseLines('Host web db *.corp !old', 'Host web');
    expect(entries.map(({ alias }) => alias)).toEqual(['web', 'db']);
  });

  test('counts each wildcard pattern as skipped', () => {
    expect(parseLines('Host web', 'Host *.corp db?', 'Host * !web').skippedCount).toBe(3);
  });

  test('inherits from later patterns, and keeps the first value', () => {
    const entry = parseFirstEntry(
      'Host a.corp',
      'Port 1',
      'Host *.corp',
      'User ops',
      'Host *',
      'User root',
      'Port 2',
    );
    expect(entry).toMatchObject({ username: 'ops', port: 1 });
  });

  test('does not apply a section that negates the alias', () => {
    expect(parseFirstEntry('Host web', 'Host * !w*', 'User root')?.username).toBeUndefined();
  });

  test('expands %h and %% in HostName', () => {
    expect(parseFirstEntry('Host web', 'HostName %h.corp%%h')?.host).toBe('web.corp%h');
  });

  test('treats ProxyJump none as a direct connection', () => {
    expect(
      parseFirstEntry('Host web', 'ProxyJump none', 'Host *', 'ProxyJump gate')?.proxyJump,
    ).toBeUndefined();
  });
});

describe('syntax', () => {
  test.each([
    ['a trailing comment', 'Host web # main\nHostName 10.0.0.5 # primary'],
    ['CRLF', 'Host web\r\nHostName 10.0.0.5\r\n'],
    ['CR', 'Host web\rHostName 10.0.0.5\r'],
    ['a byte order mark', '\uFEFFHost web\nHostName 10.0.0.5'],
    ['tabs', 'Host\tweb\n\tHostName\t10.0.0.5\t'],
    ['no-break spaces', 'Host\u00A0web\n\u00A0\u00A0HostName\u00A010.0.0.5'],
    ['any keyword case', 'HOST web\nhostname 10.0.0.5'],
    ['quotes', `Host "web"\nHostName '10.0.0.5'`],
    ['equals signs', 'Host=web\nHostName = 10.0.0.5'],
  ])('reads %s', (_name, text) => {
    expect(parseSshConfig(text)).toMatchObject({
      entries: [{ alias: 'web', host: '10.0.0.5' }],
      warnings: [],
    });
  });

  test('keeps the backslashes and spaces of a Windows path', () => {
    const path = 'C:\\Users\\Ann Lee\\.ssh\\id';
    expect(parseFirstEntry('Host web', `IdentityFile "${path}"`)?.identityFiles).toEqual([path]);
  });
});

describe('warnings', () => {
  test('names a Match section, leaves out its settings and reads later hosts', () => {
    const { entries, warnings } = parseLines('Host web', 'Match exec "true"', 'User root', 'Host db');
    expect(entries.map(({ alias, username }) => [alias, username])).toEqual([
      ['web', undefined],
      ['db', undefined],
    ]);
    expect(warnings).toEqual([expect.stringContaining('Line 2: “Match exec "true"” was not followed')]);
  });

  test('applies Match all without a warning', () => {
    expect(parseLines('Host web', 'Match all', 'User ops')).toMatchObject({
      entries: [{ username: 'ops' }],
      skippedCount: 0,
      warnings: [],
    });
  });

  test.each([
    ['Include conf.d/*', 'Line 2: “Include conf.d/*” was not followed'],
    ['ProxyCommand nc %h %p', 'web uses ProxyCommand'],
    ['CanonicalizeHostname yes', 'Line 2: “CanonicalizeHostname yes” was not followed'],
    ['HostNme 10.0.0.5', 'Line 2: “HostNme 10.0.0.5” is not a known option'],
  ])('reports %s and keeps the host', (line, expectedWarning) => {
    const { entries, warnings } = parseLines('Host web', line, 'User ops');
    expect(entries).toMatchObject([{ alias: 'web', username: 'ops' }]);
    expect(warnings).toEqual([expect.stringContaining(expectedWarning)]);
  });

  test.each([
    'Port 70000',
    'Port 0',
    'Port 22x',
    'Port',
    'HostName a b',
    'HostName %x',
    'User "ops',
    'ProxyJump a,,b',
  ])('skips only the host that has %s', (line) => {
    expect(parseLines('Host web', line, 'Host db')).toMatchObject({
      entries: [{ alias: 'db' }],
      skippedCount: 1,
      warnings: [`Line 2: “${line}” is not valid.`, expect.stringContaining('web was skipped')],
    });
  });
});

describe('limits', () => {
  test('accepts exactly 1 MB', () => {
    expect(parseSshConfig('Host web\n'.padEnd(MAX_CONFIG_BYTES, '#')).entries).toHaveLength(1);
  });

  test('refuses over 1 MB, counted in bytes', () => {
    expect(() => parseSshConfig('#é'.repeat(MAX_CONFIG_BYTES / 2))).toThrow('over 1 MB');
  });

  test('leaves out a section whose pattern is longer than any host name', () => {
    expect(parseLines(`Host ${'a'.repeat(256)}`, 'Host db')).toMatchObject({
      entries: [{ alias: 'db' }],
      warnings: [expect.stringContaining('is not valid')],
    });
  });

  test('refuses binary content', () => {
    expect(() => parseSshConfig('PK\x03\x04\0\0Host web')).toThrow('binary file');
  });

  test('resolves 10,000 hosts that each have their own pattern', () => {
    const sections = Array.from(
      { length: 10_000 },
      (_, index) => `Host h${index} h${index}.* *.z${index}\nUser u${index}`,
    );
    expect(parseLines(...sections).entries[9_999]).toMatchObject({ alias: 'h9999', username: 'u9999' });
  });

  test('refuses thousands of patterns that each apply to thousands of hosts', () => {
    const sections = Array.from({ length: 2_000 }, (_, index) => `Host h${index} *\nUser ops`);
    expect(() => parseLines(...sections)).toThrow('too many overlapping Host patterns');
  });

  test('matches a pattern of many stars without exponential backtracking', () => {
    expect(
      parseFirstEntry(`Host ${'a'.repeat(200)}`, `Host ${'*a'.repeat(50)}b*`, 'User ops')?.username,
    ).toBeUndefined();
  });
});
