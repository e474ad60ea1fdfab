import { dependencies } from '../../package.json';
import { collectLicences } from '../../scripts/generateLicences';

const licences = collectLicences();
const names = licences.map(({ name }) => name);

test('lists every direct production dependency and the bundled terminal', () => {
  expect(names).toEqual(expect.arrayContaining([...Object.keys(dependencies), '@xterm/xterm']));
});

test('omits development tools', () => {
  expect(names).not.toContain('playwright-core');
});

test('includes the licence text of the fonts', () => {
  expect(licences.find(({ name }) => name === '@expo-google-fonts/inter')?.text).toMatch(
    /SIL Open Font License/i,
  );
});
