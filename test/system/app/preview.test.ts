import { getElement, openProfile, openTab } from '../../../dev/browser/actions';
import { setUpPreview } from '../../support/browser/setUpPreview';

const openApp = setUpPreview();

it('shows the demo data on every tab and in the Workspace without a console error', async () => {
  const page = await openApp();
  await openTab(page, 'Transfers');
  await getElement(page, 'release-2.14.0.zip').waitFor();
  await openTab(page, 'Settings');
  await getElement(page, 'Known hosts').waitFor();
  await openTab(page, 'Connections');
  await openProfile(page, 'web-prod');
  expect(await getElement(page, 'deploy.sh').textContent()).toBe('deploy.sh');
});

it('starts as a fresh install with ?fresh', async () => {
  const page = await openApp({ startOptions: ['fresh'] });
  expect(await getElement(page, 'No connections yet').textContent()).toBe('No connections yet');
});
