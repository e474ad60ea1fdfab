import { screen } from '@testing-library/react-native';

import { pressElement } from '../support/app/actions';
import { renderWithHeldFiles } from '../support/app/renderWithHeldFiles';
import { findInTransferRow, openTransferQueue, queueTransfers } from '../support/app/transferActions';

it('12. fails a running transfer with NETWORK_LOST in airplane mode, and offers Reconnect', async () => {
  const { device } = await renderWithHeldFiles(['dump.sql']);
  await queueTransfers('Download', 'dump.sql');
  await openTransferQueue();
  await findInTransferRow('dump.sql', /^52%/);

  device.networkMonitor.setOnline(false);

  await findInTransferRow('dump.sql', 'Failed · NETWORK_LOST');
  await pressElement('Back');
  expect(await screen.findAllByText('Disconnected')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeDisabled();

  device.networkMonitor.setOnline(true);
  await screen.findByRole('button', { name: 'Reconnect', disabled: false });
  await pressElement('Reconnect');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});
