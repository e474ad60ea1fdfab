import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { directoryTable, knownHostTable, settingsTable } from '@/lib/storage/tables';

import { FAKE_HOST_KEY } from '../../../dev/fakes/FakeServer';
import { enterText, findElement, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { TestDevice } from '../../support/app/TestDevice';
import { openSettings } from './settingsSupport';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

describe('defaults', () => {
  test.each([
    [{ maxConcurrent: 4 }, ['4']],
    [{ conflictPolicy: 'rename' }, [/^If a file exists, Ask/, /^Rename,/]],
    [{ defaultKeepAliveSec: 0 }, [/^Keep-alive,/, 'Off']],
  ])('stores %j', async (expectedSettings, names) => {
    await openSettings(device, ...names);
    await waitFor(() => expect(device.readTable(settingsTable)).toMatchObject(expectedSettings));
  });

  test('stores the terminal font size', async () => {
    await openSettings(device, /^Terminal font size,/);
    fireEvent(await findElement('Font size'), 'valueChange', 18);
    await waitFor(() => expect(device.readTable(settingsTable).terminalFontSize).toBe(18));
  });
});

describe('known hosts', () => {
  test('shows the fingerprint of a host', async () => {
    device.trustHost('a.test');
    await openSettings(device, 'Known hosts, 1', /^a\.test:22, ED25519/);
    expect(await screen.findByText(FAKE_HOST_KEY.fingerprintSha256)).toBeOnTheScreen();
  });

  test('deletes one host after a confirmation', async () => {
    device.trustHost('a.test');
    device.trustHost('b.test');
    await openSettings(device, /^Known hosts,/, /^a\.test:22,/, 'Delete known host');
    await answerDialog('Delete');
    await waitFor(() => expect(device.readTable(knownHostTable)).toMatchObject([{ host: 'b.test' }]));
  });

  test('searches a long list', async () => {
    for (let index = 0; index < 8; index += 1) device.trustHost(`node-${index}.test`);
    await openSettings(device, /^Known hosts,/);
    await enterText('Search known hosts', 'NODE-3');
    await waitFor(() =>
      expect(screen.getAllByLabelText(/^node-/)).toEqual([screen.getByLabelText(/^node-3/)]),
    );
  });
});

describe('authorised directories', () => {
  test('adds the picked directory', async () => {
    device.localFileSystem.pickerResult = device.localFileSystem.addGrant('Projects');
    await openSettings(device, /^Authorised folders,/, 'Add folder');
    expect(await screen.findByText('Projects')).toBeVisible();
  });

  test('returns the grant to the system on revoke', async () => {
    const uri = device.addAuthorisedDirectory('Projects');
    await openSettings(device, /^Authorised folders,/, 'Revoke Projects');
    await answerDialog('Revoke');
    await screen.findByText('No authorised folders');
    expect(device.localFileSystem.hasGrant(uri)).toBe(false);
    expect(device.readTable(directoryTable)).toEqual([]);
  });

  test('re-authorises a directory whose grant is gone', async () => {
    const uri = device.addAuthorisedDirectory('USB');
    device.localFileSystem.revokeGrant(uri);
    device.localFileSystem.pickerResult = { displayName: 'USB', uri };
    await openSettings(device, /^Authorised folders,/, 'Access lost — re-authorise');
    expect(await screen.findByLabelText(/^USB, Added/)).toBeVisible();
  });
});

describe('about', () => {
  test('shows the privacy statement', async () => {
    await openSettings(device, /^Twinport/);
    expect(await screen.findByText('No data is collected')).toBeVisible();
  });

  test('shows the text of a licence', async () => {
    await openSettings(device, /^Twinport/, 'Open-source licences');
    await pressElement(/^@babel\/core,/);
    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
