import { createProfileFormSchema, createProfileFormValues } from '@/lib/profiles/profileForm';

const base = {
  host: 'srv.example.test',
  port: 22,
  username: 'deploy',
  authMethod: 'password',
  keepAliveSec: 30,
};
const edited = { ...base, id: 'edited', name: 'edited' };
const profiles = [
  edited,
  { ...base, id: 'web', name: 'Web-Prod' },
  { ...base, id: 'inner', name: 'srv.example.test', jumpProfileId: 'edited' },
  { ...base, id: 'innermost', name: 'innermost', jumpProfileId: 'inner' },
];

function parseForm(changes) {
  return createProfileFormSchema(edited, profiles).safeParse({
    ...createProfileFormValues(edited),
    ...changes,
  });
}

test.each([
  [{ host: '' }, 'host'],
  [{ host: 'two words' }, 'host'],
  [{ host: '-srv' }, 'host'],
  [{ host: '10.0.0' }, 'host'],
  [{ host: '2001:db8::1' }, 'host'],
  [{ host: '[srv]' }, 'host'],
  [{ port: '0' }, 'port'],
  [{ port: '65536' }, 'port'],
  [{ port: '22.5' }, 'port'],
  [{ username: '  ' }, 'username'],
  [{ name: 'web-PROD' }, 'name'],
  [{ name: 'x'.repeat(65) }, 'name'],
  [{ keepAliveSec: '601' }, 'keepAliveSec'],
  [{ authMethod: 'key' }, 'keyId'],
  [{ jumpProfileId: 'edited' }, 'jumpProfileId'],
  [{ jumpProfileId: 'innermost' }, 'jumpProfileId'],
  [{ jumpProfileId: 'deleted' }, 'jumpProfileId'],
])('%j is an error in %s', (changes, fieldName) => {
  expect(parseForm(changes).error.issues[0].path).toEqual([fieldName]);
});

test.each(['nas', 'srv.example.test.', 'my_host', '10.0.0.5', '[2001:db8::1]'])(
  'accepts the host %s',
  (host) => {
    expect(parseForm({ host: ` ${host} ` }).data.draft.host).toBe(host);
  },
);

test('an empty name becomes the host, made unique', () => {
  expect(parseForm({ name: '' }).data.draft.name).toBe('srv.example.test 2');
});

test('a password keeps its surrounding spaces', () => {
  expect(parseForm({ password: ' secret ' }).data.password).toBe(' secret ');
});

test('a key profile drops the typed password', () => {
  const { data } = parseForm({
    authMethod: 'key',
    keyId: 'k',
    password: 'secret',
    shouldRememberPassword: true,
  });
  expect(data).toMatchObject({ password: undefined, shouldRememberPassword: false });
});
