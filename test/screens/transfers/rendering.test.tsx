import { screen } from '@testing-library/react-native';

import * as appearance from '@/screens/transfers/getTransferAppearance';

import { addDemoServers } from '../../../dev/demo/addDemoServers';
import { addDemoTransfers } from '../../../dev/demo/addDemoTransfers';
import { addLocalFiles } from '../../../dev/demo/demoFiles';
import { openTab } from '../../support/app/actions';
import { renderApp } from '../../support/app/renderApp';
import { HOLD_OFFSET, renderWithHeldFiles } from '../../support/app/renderWithHeldFiles';
import { TestDevice } from '../../support/app/TestDevice';
import { findInTransferRow, openTransferQueue, queueTransfers } from '../../support/app/transferActions';

it('re-renders only the running rows on progress', async () => {
  const names = ['a.bin', 'b.bin', 'c.bin', 'd.bin'];
  const { server } = await renderWithHeldFiles(names);
  await queueTransfers('Download', ...names);
  await openTransferQueue();
  await findInTransferRow('b.bin', /^52%/);
  // Each render of a row calls this function once.
  const rowRender = jest.spyOn(appearance, 'getTransferAppearance');

  server.holdStreams(1.5 * HOLD_OFFSET);
  await findInTransferRow('b.bin', /^78%/);

  expect(new Set(rowRender.mock.calls.map(([transfer]) => transfer.status))).toEqual(new Set(['running']));
});

it('mounts only the rows near the screen for 1,000 transfers', async () => {
  const device = new TestDevice();
  addDemoServers(device.network);
  addLocalFiles(device.localFileSystem.tree);
  await addDemoTransfers(device, { hasPausedTransfers: false, hasManyItems: true });
  await renderApp({ device });

  await openTab('Transfers');

  await findInTransferRow('chunk-1.js', 'Paused');
  expect(screen.getByLabelText('Transfers, 1000 unfinished')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^transfer-row-/).length).toBeLessThan(100);
});
