import { getLocalRoots, getLocalSegments, resolveLocalPath } from '../../../src/lib/files/localPaths';

const ROOTS = getLocalRoots([{ id: '7f3a', displayName: 'Projects' }]);

it('shows the name of a root in place of its id', () => {
  expect(getLocalSegments('/7f3a/site', ROOTS)).toEqual(['Projects', 'site']);
});

it.each([
  ['Projects/site', '/7f3a/site'],
  ['Projects', '/7f3a'],
  ['/Projects', '/7f3a'],
  ['~/certs', '/documents/certs'],
  ['build', '/documents/deploy/build'],
  ['../..', '/'],
])('resolves the typed path %j to %j', (text, expectedPath) => {
  expect(resolveLocalPath(text, '/documents/deploy', ROOTS)).toBe(expectedPath);
});

it('stays in the current root if another has the same name', () => {
  const roots = getLocalRoots([{ id: '9c1e', displayName: 'Documents' }]);
  expect(resolveLocalPath('Documents/tax/2026', '/9c1e/tax', roots)).toBe('/9c1e/tax/2026');
});

it('refuses a path outside the authorised directories', () => {
  expect(() => resolveLocalPath('/etc/hosts', '/documents', ROOTS)).toThrow(
    '“etc” is not an authorised folder',
  );
});
