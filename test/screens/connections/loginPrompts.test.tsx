import { screen } from '@testing-library/react-native';

import { CHANGED_HOST_KEY } from '../../../dev/fakes/FakeServer';
import { enterText, pressElement } from '../../support/app/actions';
import { renderApp } from '../../support/app/renderApp';
import { TEST_HOST, TestDevice } from '../../support/app/TestDevice';

async function connectTo(serverBehaviour) {
  const device = new TestDevice();
  device.addTrustedProfile('web-prod');
  Object.assign(device.server, serverBehaviour);
  await renderApp({ device });
  await pressElement('web-prod');
  return device.server;
}

test('replacing a changed key requires the host name', async () => {
  await connectTo({ hostKey: CHANGED_HOST_KEY });
  await enterText('Type the host name to replace the key', 'srv.example');
  expect(screen.getByLabelText('Replace trusted key')).toBeDisabled();

  await enterText('Type the host name to replace the key', TEST_HOST);
  await pressElement('Replace trusted key');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a one-time code completes the login', async () => {
  await connectTo({ oneTimeCode: '123456' });
  await enterText('Verification code', '123456');
  await pressElement('Continue');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('connecting can be cancelled', async () => {
  const server = await connectTo({ latencyMs: 60_000 });
  await screen.findByLabelText('Connect, in progress');
  await pressElement('Cancel connecting');
  expect(await screen.findByText('All connections')).toBeOnTheScreen();
  expect(server.connections.size).toBe(0);
});

test.each(['DNS', 'REFUSED', 'TIMEOUT', 'PROTOCOL'])('%s shows its detail line', async (failure) => {
  await connectTo({ failure });
  expect(await screen.findByText(new RegExp(`^${failure} · ${TEST_HOST}:22`))).toBeOnTheScreen();
});

test('Try again connects once the server is back', async () => {
  const server = await connectTo({ failure: 'REFUSED' });
  await screen.findByText('Try again');
  server.failure = null;
  await pressElement('Try again');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('control characters in a banner are shown as their codes', async () => {
  await connectTo({ failure: 'AUTH_FAILED', banner: 'Welcome\x1b[2J\u202Eevil' });
  expect(await screen.findByText('Welcome\\u001B[2J\\u202Eevil')).toBeOnTheScreen();
});
