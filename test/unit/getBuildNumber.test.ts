import { getBuildNumber } from '../../plugins/getBuildNumber';

it('grows with the version', () => {
  expect(['1.2.3', '1.2.999', '1.10.0', '2.0.0'].map(getBuildNumber)).toEqual([
    1002003, 1002999, 1010000, 2000000,
  ]);
});

it.each(['1.2', '1.0.1000', '1.0.0-beta.1'])('refuses the version %s', (version) => {
  expect(() => getBuildNumber(version)).toThrow(version);
});
