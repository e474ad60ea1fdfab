import { resolveTypedPath } from '../../../src/lib/files/resolveTypedPath';

it.each([
  ['/etc//nginx/', '/etc/nginx'],
  ['~', '/home/deploy'],
  ['~/.ssh', '/home/deploy/.ssh'],
  ['~backup', '/var/www/~backup'],
  ['app/./logs', '/var/www/app/logs'],
  ['../log', '/var/log'],
  ['../../../..', '/'],
  ['C:/Users', '/C:/Users'],
  ['C:\\Users\\me', '/C:/Users/me'],
  ['/C:/Users', '/C:/Users'],
  ['d:', '/d:'],
  ['a:b', '/var/www/a:b'],
  ['back\\slash ', '/var/www/back\\slash '],
])('resolves %j to %j', (text, expectedPath) => {
  expect(resolveTypedPath(text, '/var/www', '/home/deploy')).toBe(expectedPath);
});
