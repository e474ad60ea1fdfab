import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, pressElement } from '../../browser/actions';
import type { Scene } from '../Scene';

const CONFIG = `Include conf.d/*

Host web-prod
  HostName srv.example.test
  User deploy

Host api
  HostName api.example.test
  User deploy
  IdentityFile ~/.ssh/id_ed25519

Host vault
  HostName 10.0.4.12
  User ops
  Port 2222
  ProxyJump ops@bastion.example.test,ops@gate

Host raspberry
  HostName 192.168.1.40

Host analytics-warehouse-primary-frankfurt-read-only-replica
  HostName analytics-warehouse-primary.eu-central-1.internal.example.test
  User reporting-service-account
  IdentityFile ~/.ssh/company/analytics/reporting_rsa

Host loop
  ProxyJump loop

Match exec "on-vpn"
  Port 22

Host *
  ServerAliveInterval 30
`;

async function openImport(page: Page): Promise<void> {
  await pressElement(page, 'Add connection');
  await chooseMenuItem(page, 'Import SSH config');
}

async function submitConfig(page: Page, text: string): Promise<void> {
  await openImport(page);
  await getElement(page, 'Config text').fill(text);
  await pressElement(page, 'Next');
}

export const scenes: Scene[] = [
  { name: 'source', isMain: true, prepare: openImport },
  { name: 'no-hosts', prepare: (page) => submitConfig(page, 'Host *\n  User deploy') },
  { name: 'hosts', isMain: true, prepare: (page) => submitConfig(page, CONFIG) },
  {
    name: 'many-hosts',
    prepare: (page) =>
      submitConfig(
        page,
        `Host ${Array.from({ length: 2_000 }, (_, index) => `node-${index}`).join(' ')}\nUser ops`,
      ),
  },
  {
    name: 'warnings',
    prepare: async (page) => {
      await submitConfig(page, CONFIG);
      await pressElement(page, 'View warnings');
    },
  },
  {
    name: 'report',
    isMain: true,
    prepare: async (page) => {
      await submitConfig(page, CONFIG);
      await page.getByRole('textbox', { name: 'Username' }).fill('pi');
      await pressElement(page, 'Import');
    },
  },
];
