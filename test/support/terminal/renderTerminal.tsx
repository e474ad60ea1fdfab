import { stripVTControlCharacters } from 'node:util';

import { screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Text, TextInput } from 'react-native';

import type { AppMessage, PageMessage } from '@/lib/terminal/messages';
import type { TerminalViewProps } from '@/services/Services';

import { pressElement } from '../app/actions';
import { renderApp } from '../app/renderApp';
import { TestDevice } from '../app/TestDevice';

/**
 * Stands in for the page, which needs a browser and has its own tests under test/system/terminal. It shows
 * output as text, sends what is entered in "Terminal input", and records the app's other messages.
 */
export function createPageDouble() {
  const page = {
    messages: [] as AppMessage[],
    postToApp: (_message: PageMessage) => {},
    TerminalView,
  };

  function TerminalView({ ref, onMessage }: TerminalViewProps) {
    const [output, setOutput] = useState('');

    useImperativeHandle(ref, () => ({
      requestFocus() {},
      postMessage(json) {
        const message: AppMessage = JSON.parse(json);
        if (message.type !== 'output') return void page.messages.push(message);
        setOutput((text) => text + Buffer.from(message.base64, 'base64').toString());
        queueMicrotask(() => page.postToApp({ type: 'outputProcessed' }));
      },
    }));

    useEffect(() => {
      page.postToApp = (message) => onMessage(JSON.stringify(message));
      page.postToApp({ type: 'loaded' });
      page.postToApp({ type: 'resize', size: { cols: 48, rows: 24 } });
    }, [onMessage]);

    return (
      <>
        {stripVTControlCharacters(output)
          .split('\r\n')
          .map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        <TextInput
          aria-label="Terminal input"
          onChangeText={(text) =>
            page.postToApp({ type: 'input', base64: Buffer.from(text).toString('base64') })
          }
        />
      </>
    );
  }

  return page;
}

export const PROMPT = /^deploy@srv:~\$/;

/** Starts the app with one trusted profile, "web-prod". */
export async function renderAppWithPage() {
  const device = new TestDevice();
  device.addTrustedProfile('web-prod');
  const page = createPageDouble();
  return { ...(await renderApp({ device, services: { TerminalView: page.TerminalView } })), page };
}

/** Connects, opens the terminal from the Workspace, and waits for the prompt. */
export async function renderTerminal() {
  const app = await renderAppWithPage();
  await pressElement(/^web-prod/);
  await screen.findByText('Connected');
  await pressElement('Terminal');
  await screen.findByText(PROMPT);
  return app;
}
