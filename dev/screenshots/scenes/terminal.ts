import type { FrameLocator, Page } from 'playwright-core';

import { chooseMenuItem, getElement, openMenu, pressElement } from '../../browser/actions';
import type { Scene } from '../Scene';

function getTerminalFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Terminal"]');
}

async function openFromProfileMenu(page: Page, name: string): Promise<void> {
  await page.getByPlaceholder('Name, host or user').fill(name);
  await openMenu(page, name);
  await chooseMenuItem(page, 'Open terminal');
}

async function openWithOutput(page: Page): Promise<void> {
  await openFromProfileMenu(page, 'web-prod');
  const frame = getTerminalFrame(page);
  await frame.locator('.input-field:focus').waitFor({ state: 'attached' });
  await page.keyboard.type('cd /var/www/app\nclear\nls\n./deploy.sh\ntail -3 logs/app.log\n');
  await frame.locator('.xterm-rows', { hasText: '/health' }).waitFor();
}

async function chooseOption(page: Page, label: string): Promise<void> {
  await pressElement(page, 'Terminal options');
  await chooseMenuItem(page, label);
}

/** Returns a scene that shows a used terminal after `prepare`. */
function createScene(
  name: string,
  prepare: (page: Page) => Promise<unknown>,
  isMain: boolean = false,
): Scene {
  return {
    name,
    isMain,
    prepare: async (page) => {
      await openWithOutput(page);
      await prepare(page);
    },
  };
}

export const scenes: Scene[] = [
  createScene('shell', (page) => pressElement(page, 'Control'), true),
  createScene('menu', (page) => pressElement(page, 'Terminal options')),
  createScene('font-size', (page) => chooseOption(page, 'Font size')),
  createScene('selection', async (page) => {
    const bounds = await getTerminalFrame(page)
      .locator('.xterm-rows > div', { hasText: 'migrations' })
      .boundingBox();
    if (bounds) await page.mouse.dblclick(bounds.x + 150, bounds.y + bounds.height / 2);
    await getElement(page, 'Select all').waitFor();
  }),
  createScene('compose', async (page) => {
    await chooseOption(page, 'Compose text');
    await page.getByLabel('Text to send').fill('git commit -m "Café menu: fix the prices"');
  }),
  createScene('paste-confirmation', async (page) => {
    await page.keyboard.insertText(
      'sudo systemctl stop nginx\nrm -r /var/cache/nginx\nsudo systemctl start nginx\n',
    );
    await getElement(page, 'Paste 3 lines?').waitFor();
  }),
  createScene('end-confirmation', (page) => chooseOption(page, 'End terminal')),
  createScene('exited', (page) => page.keyboard.type('exit 1\n')),
  createScene(
    'disconnected',
    (page) => page.evaluate(() => fakeDevice.network.servers.get('srv.example.test')?.dropConnections()),
    true,
  ),
  createScene('offline', (page) => page.evaluate(() => fakeDevice.networkMonitor.setOnline(false))),
  { name: 'connecting', prepare: (page) => openFromProfileMenu(page, 'x-slow') },
  {
    name: 'failed',
    prepare: async (page) => {
      await openFromProfileMenu(page, 'x-refused');
      await getElement(page, 'Try again').waitFor();
    },
  },
  {
    name: 'refused',
    prepare: async (page) => {
      await page.evaluate(() => {
        const server = fakeDevice.network.servers.get('srv.example.test');
        if (server) server.hasShell = false;
      });
      await openFromProfileMenu(page, 'web-prod');
      await getElement(page, 'No terminal').waitFor();
    },
  },
];
