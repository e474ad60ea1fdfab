import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';

import { CHANGED_HOST_KEY, FAKE_HOST_KEY } from '../../dev/fakes/FakeServer';
import { openTab, pressElement } from '../support/app/actions';
import { renderApp } from '../support/app/renderApp';
import { TEST_HOST, TestDevice } from '../support/app/TestDevice';

test('4. trusting an unknown host connects, and lists it in Settings', async () => {
  const device = new TestDevice();
  device.addProfile({ name: 'web-prod', host: TEST_HOST });
  await renderApp({ device });

  await pressElement('web-prod');
  expect(await screen.findByText(FAKE_HOST_KEY.fingerprintSha256)).toBeOnTheScreen();
  await pressElement('Trust and connect');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();

  await pressElement('Back');
  await openTab('Settings');
  await pressElement('Known hosts');
  expect(await screen.findByText(new RegExp(`^${TEST_HOST}`))).toBeOnTheScreen();
});

test('5. a changed host key shows a red warning with both fingerprints, and opens no session', async () => {
  const device = new TestDevice();
  device.addTrustedProfile('web-prod');
  device.server.hostKey = CHANGED_HOST_KEY;
  await renderApp({ device });

  await pressElement('web-prod');
  expect(await screen.findByText('Host key has changed')).toHaveStyle({ color: colors.danger });
  expect(screen.getByText(FAKE_HOST_KEY.fingerprintSha256)).toBeOnTheScreen();
  expect(screen.getByText(CHANGED_HOST_KEY.fingerprintSha256)).toBeOnTheScreen();

  await pressElement('Cancel');
  expect(await screen.findByText(/^HOSTKEY_MISMATCH/)).toBeOnTheScreen();
  expect(device.server.connections.size).toBe(0);
});

test('6. a wrong password fails with the user and the method', async () => {
  const device = new TestDevice();
  device.trustHost(TEST_HOST);
  device.addProfile({ name: 'web-prod', host: TEST_HOST }, 'wrong password');
  await renderApp({ device });

  await pressElement('web-prod');
  expect(await screen.findByText('Authentication failed for deploy (password)')).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});
