import { randomBytes } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { getSha256 } from '../contracts/streams';
import { openTab, pressElement } from '../support/app/actions';
import { renderApp } from '../support/app/renderApp';
import { TestDevice } from '../support/app/TestDevice';
import {
  findInTransferRow,
  leaveWorkspaceForTransfers,
  queueTransfers,
} from '../support/app/transferActions';

const MIB = 1024 * 1024;

it('7. uploads a file from an authorised folder, with rising percent and speed', async () => {
  const device = new TestDevice();
  const { server } = device;
  const bytes = randomBytes(10_000_000);
  device.addTrustedProfile('web-prod');
  device.localFileSystem.tree.addFile(`${device.addAuthorisedDirectory('Projects')}/video.mp4`, bytes);
  server.holdStreams();
  await renderApp({ device });
  await pressElement('web-prod');
  await pressElement('Local');
  await pressElement('All folders');
  await pressElement('Projects');

  await queueTransfers('Upload', 'video.mp4');
  await leaveWorkspaceForTransfers();

  expect(await screen.findByLabelText('Upload of video.mp4')).toBeOnTheScreen();
  expect(screen.getByLabelText('From Projects to web-prod:/home/deploy')).toBeOnTheScreen();
  await findInTransferRow('video.mp4', '0% · 0 of 10.0 MB');
  server.holdStreams(3 * MIB);
  await findInTransferRow('video.mp4', '31% · 3.1 of 10.0 MB');
  server.holdStreams(7 * MIB);
  await findInTransferRow('video.mp4', /^[1-9][\d.]* [KMG]B\/s$/);
  await findInTransferRow('video.mp4', '73% · 7.3 of 10.0 MB');
  server.releaseStreams();
  await findInTransferRow('video.mp4', /^Completed/);
  await findInTransferRow('video.mp4', '100% · 10.0 MB');

  await openTab('Connections');
  await pressElement('web-prod');
  await pressElement('Remote');
  expect(await screen.findByLabelText(/^video\.mp4, .*10\.0 MB/)).toBeOnTheScreen();
  expect(server.tree.listNames(server.homePath)).toEqual(['video.mp4']);
  expect(getSha256(server.tree.readBytes(`${server.homePath}/video.mp4`))).toBe(getSha256(bytes));
});
