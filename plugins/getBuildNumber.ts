/** Returns a store build number that grows with `version`: 1.2.3 gives 1002003. */
export function getBuildNumber(version: string): number {
  if (!/^\d{1,3}(\.\d{1,3}){2}$/.test(version)) {
    throw new Error(`version must be MAJOR.MINOR.PATCH with each part below 1000, but is "${version}"`);
  }
  return version.split('.').reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);
}
