import fc from 'fast-check';

import { parseQuickConnect } from '@/lib/profiles/parseQuickConnect';

const SEED = 20270111;

test.each([
  ['deploy@srv.example.test', 'deploy', 'srv.example.test', 22],
  ['  deploy@10.0.0.5:2222\n', 'deploy', '10.0.0.5', 2222],
  ['deploy@[2001:db8::1]:2222', 'deploy', '[2001:db8::1]', 2222],
  ['deploy@[fe80::1%en0]', 'deploy', '[fe80::1%en0]', 22],
  ['deploy@2001:db8::1', 'deploy', '[2001:db8::1]', 22],
  ['ops@corp.test@srv', 'ops@corp.test', 'srv', 22],
  ['ssh://deploy@srv:2222/', 'deploy', 'srv', 2222],
  ['sftp://ops%40corp@srv/var/www', 'ops@corp', 'srv', 22],
  ['ssh -p 2222 deploy@srv', 'deploy', 'srv', 2222],
  ['$ ssh deploy@srv -p2222', 'deploy', 'srv', 2222],
  ['ssh -At -i "~/.ssh/id" -l deploy srv', 'deploy', 'srv', 22],
])('parses %j', (text, username, host, port) => {
  expect(parseQuickConnect(text)).toEqual({ username, host, port });
});

test.each([
  ['srv.example.test', 'Add the username, like deploy@srv.example.test'],
  ['deploy@', 'Enter a host name or IP address'],
  ['deploy@srv:70000', 'Port must be between 1 and 65535'],
  ['deploy@srv:', 'Port must be between 1 and 65535'],
  ['deploy@10.0.0.256', 'Use a host name, an IPv4 address or a bracketed IPv6 address'],
  ['ssh -J bastion deploy@srv', 'Quick connect cannot use -J. Add a connection instead'],
  ['ssh deploy@srv uptime', 'Leave the remote command out, and run it in the terminal'],
  ['ssh://deploy:hunter2@srv', 'Leave the password out: Twinport asks for it when it connects'],
])('refuses %j', (text, message) => {
  expect(() => parseQuickConnect(text)).toThrow(message);
});

test('every accepted notation gives back its endpoint', () => {
  const endpoints = fc.record({
    username: fc.stringMatching(/^[a-z_][a-z0-9_.-]{0,15}$/),
    host: fc.oneof(
      fc.domain(),
      fc.ipV4(),
      fc
        .ipV6()
        .filter((address) => !address.includes('.'))
        .map((address) => `[${address}]`),
    ),
    port: fc.integer({ min: 1, max: 65535 }),
  });
  fc.assert(
    fc.property(endpoints, ({ username, host, port }) => {
      for (const text of [
        `${username}@${host}:${port}`,
        `ssh://${username}@${host}:${port}`,
        `ssh -p ${port} ${username}@${host}`,
      ]) {
        expect(parseQuickConnect(text)).toEqual({ username, host, port });
      }
    }),
    { seed: SEED },
  );
});
