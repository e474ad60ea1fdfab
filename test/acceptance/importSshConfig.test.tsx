import { screen } from '@testing-library/react-native';

import { profileTable } from '@/lib/storage/tables';

import { enterText, findElement, pressElement } from '../support/app/actions';
import { renderApp } from '../support/app/renderApp';

const CONFIG = `Host web
  HostName srv.example.test
  User deploy

Host db
  HostName 10.0.0.5
  User postgres
  Port 2222

Host *
  ServerAliveInterval 30
`;

test('check 3: importing two hosts and one wildcard creates 2 profiles and reports "1 skipped"', async () => {
  const { device } = await renderApp();

  await pressElement('Import SSH config');
  await enterText('Config text', CONFIG);
  await pressElement('Next');
  await pressElement('Import');

  expect(await screen.findByText('2 connections imported')).toBeVisible();
  expect(screen.getByText('1 skipped')).toBeVisible();
  expect(device.readTable(profileTable)).toMatchObject([
    { name: 'web', host: 'srv.example.test', port: 22, username: 'deploy' },
    { name: 'db', host: '10.0.0.5', port: 2222, username: 'postgres' },
  ]);
  await pressElement('Done');
  expect(await findElement('postgres@10.0.0.5:2222')).toBeVisible();
});
