import { listRecentProfiles, searchProfiles, sortProfilesByName } from '@/lib/profiles/searchProfiles';

const profiles = [
  { name: 'web10', username: 'deploy', host: 'a.example.test' },
  { name: 'Web2', username: 'root', host: 'b.example.test' },
  { name: 'db', username: 'postgres', host: '10.0.8.3' },
];

const getNames = (list) => list.map(({ name }) => name);

test('sorts names naturally, in any case', () => {
  expect(getNames(sortProfilesByName(profiles))).toEqual(['db', 'Web2', 'web10']);
});

test.each([
  ['WEB', ['web10', 'Web2']],
  ['10.0', ['db']],
  ['root', ['Web2']],
  ['deploy example', ['web10']],
])('the query %j finds %j', (query, expectedNames) => {
  expect(getNames(searchProfiles(profiles, query))).toEqual(expectedNames);
});

test('the recent profiles are the last five opened', () => {
  const opened = [3, undefined, 1, 6, 2, 5, 4].map((lastUsedAt) => ({ name: `${lastUsedAt}`, lastUsedAt }));
  expect(getNames(listRecentProfiles(opened))).toEqual(['6', '5', '4', '3', '2']);
});
