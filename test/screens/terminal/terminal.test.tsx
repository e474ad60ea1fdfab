import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { chooseMenuItem, enterText, findElement, openMenu, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { PROMPT, renderAppWithPage, renderTerminal } from '../../support/terminal/renderTerminal';

async function chooseOption(label: string) {
  await pressElement('Terminal options');
  await chooseMenuItem(label);
}

async function runEcho(text: string) {
  await enterText('Terminal input', `echo ${text}\r`);
  await screen.findByText(text);
}

async function openFromProfileMenu() {
  await openMenu(/^web-prod/);
  await chooseMenuItem('Open terminal');
}

describe("from a profile's menu", () => {
  test('the terminal opens without a file operation', async () => {
    const { server } = await renderAppWithPage();
    server.tree.onOperation = jest.fn();
    await openFromProfileMenu();
    await runEcho('ready');
    expect(server.tree.onOperation).not.toHaveBeenCalled();
  });

  test('a failed connection shows its cause, and can be tried again', async () => {
    const { server } = await renderAppWithPage();
    server.failure = 'REFUSED';
    await openFromProfileMenu();
    await screen.findByText(/^Connection refused/);
    server.failure = null;
    await pressElement('Try again');
    expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
  });

  test('a refused shell says why', async () => {
    const { server } = await renderAppWithPage();
    server.hasShell = false;
    await openFromProfileMenu();
    expect(await screen.findByText(/does not allow a terminal/)).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('a hidden terminal is out of reach of screen readers, and returns with its screen', async () => {
    await renderTerminal();
    await runEcho('kept');
    await pressElement('Hide terminal');
    expect(screen.queryByText('kept')).toBeNull();
    await pressElement('Terminal');
    expect(screen.getByText('kept')).toBeOnTheScreen();
  });

  test('Reconnect starts a new shell below the earlier output', async () => {
    const { server } = await renderTerminal();
    await runEcho('before');
    await act(async () => server.dropConnections());
    await pressElement('Reconnect');
    await findElement('Escape');
    await runEcho('after');
    expect(screen.getByText('before')).toBeOnTheScreen();
  });

  test('an exit is shown with its code, and a new shell is offered', async () => {
    await renderTerminal();
    await enterText('Terminal input', 'exit 3\r');
    await screen.findByText('Exit code 3');
    await pressElement('New shell');
    await runEcho('again');
    expect(screen.queryByText('Shell exited')).toBeNull();
  });

  test('End terminal asks first, and leaves the connection open', async () => {
    await renderTerminal();
    await chooseOption('End terminal');
    await answerDialog('End terminal');
    expect(screen.queryByLabelText('Terminal input', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('Disconnect offers Reconnect', async () => {
    await renderTerminal();
    await chooseOption('Disconnect');
    expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });
});

describe('the key bar', () => {
  test('shows a modifier as latched while the page holds it', async () => {
    const { page } = await renderTerminal();
    await pressElement('Control');
    expect(page.messages).toContainEqual({ type: 'toggleModifier', modifier: 'isCtrl' });
    act(() => page.postToApp({ type: 'modifiersChanged', modifiers: { isCtrl: true, isAlt: false } }));
    expect(screen.getByLabelText('Control')).toBeSelected();
  });

  test('repeats an arrow until it is released', async () => {
    const { page } = await renderTerminal();
    const countKeys = () => page.messages.filter(({ type }) => type === 'pressKey').length;
    const key = await findElement('Up arrow');
    fireEvent(key, 'longPress');
    await waitFor(() => expect(countKeys()).toBeGreaterThan(2));
    fireEvent(key, 'pressOut');
    const countAtRelease = countKeys();
    await new Promise((resolve) => setTimeout(resolve, 200));
    expect(countKeys()).toBe(countAtRelease);
  });
});

describe('text', () => {
  test('a selection can be copied', async () => {
    const { page } = await renderTerminal();
    act(() => page.postToApp({ type: 'selectionChanged', hasSelection: true }));
    await pressElement('Copy');
    expect(page.messages.at(-1)).toEqual({ type: 'requestCopy' });
    await act(async () => page.postToApp({ type: 'copy', text: 'selected' }));
    expect(await getStringAsync()).toBe('selected');
  });

  test.each([
    ['Paste', [false, true]],
    ['Cancel', [false]],
  ])('several lines wait for the answer %s', async (answer, expectedConfirmations) => {
    const { page } = await renderTerminal();
    await setStringAsync('one\ntwo');
    await chooseOption('Paste');
    act(() => page.postToApp({ type: 'pasteNeedsConfirmation', text: 'one\ntwo' }));
    expect((await answerDialog(answer)).title).toBe('Paste 2 lines?');
    expect(page.messages.filter(({ type }) => type === 'paste')).toEqual(
      expectedConfirmations.map((isConfirmed) => ({ type: 'paste', text: 'one\ntwo', isConfirmed })),
    );
  });

  test('composed text is sent with Enter on Run', async () => {
    const { page } = await renderTerminal();
    await chooseOption('Compose text');
    await enterText('Text to send', 'echo 日本語');
    await pressElement('Run');
    expect(page.messages.filter(({ type }) => type === 'paste' || type === 'pressKey')).toEqual([
      { type: 'paste', text: 'echo 日本語', isConfirmed: true },
      { type: 'pressKey', key: 'Enter' },
    ]);
  });

  test('the font size survives a restart', async () => {
    const { page, restart } = await renderTerminal();
    await chooseOption('Font size');
    await act(async () => fireEvent(screen.getByLabelText('Font size'), 'valueChange', 18));
    await restart();
    page.messages.length = 0;
    await openFromProfileMenu();
    await screen.findByText(PROMPT);
    expect(page.messages[0]).toMatchObject({ type: 'configure', options: { fontSize: 18 } });
  });
});
