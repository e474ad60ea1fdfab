import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, findElement, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { HOME, renderWorkspace } from '../../support/app/renderWorkspace';

const PATH = `${HOME}/app.conf`;

async function openFile(content: string | Uint8Array, name = 'app.conf') {
  const app = await renderWorkspace({ [name]: content });
  await pressElement(name);
  await pressElement('Open');
  return app;
}

async function editFile(content: string, editedText: string) {
  const app = await openFile(content);
  await pressElement('Edit');
  await enterText('File content', editedText);
  return app;
}

it('saves an edit with the mode, byte order mark and line endings of the file', async () => {
  const { tree } = await editFile('\uFEFFa\r\nb\r\n', 'a\nnew\nb\n');
  tree.locate(PATH, true).node.mode = 0o750;
  await pressElement('Save');
  await findElement('new');
  expect(Buffer.from(tree.readBytes(PATH)).toString()).toBe('\uFEFFa\r\nnew\r\nb\r\n');
  expect(tree.locate(PATH, true).node.mode).toBe(0o750);
});

it('saves a second edit without a warning about the first', async () => {
  const { tree } = await editFile('one', 'two');
  await pressElement('Save');
  await pressElement('Edit');
  await enterText('File content', 'three');
  await pressElement('Save');
  await findElement('Edit');
  expect(tree.readText(PATH)).toBe('three');
});

it('overwrites a file that changed meanwhile only when told to', async () => {
  const { tree } = await editFile('old', 'mine');
  tree.addFile(PATH, 'new');

  await pressElement('Save');
  expect((await answerDialog('Keep editing')).title).toBe('The file has changed');
  expect(tree.readText(PATH)).toBe('new');

  await pressElement('Save');
  await answerDialog('Overwrite');
  await findElement('Saved');
  expect(tree.readText(PATH)).toBe('mine');
});

it('keeps the edit through a failed save, and saves it after Reconnect', async () => {
  const { server, tree } = await editFile('old', 'mine');
  act(() => server.dropConnections());
  await pressElement('Save');
  await findElement('Not saved. Your edit is kept.');

  await pressElement('Reconnect');
  await waitFor(() => expect(screen.queryByText(/^(Disconnected|Reconnecting)$/)).toBeNull());
  await pressElement('Save');
  await findElement('Saved');
  expect(tree.readText(PATH)).toBe('mine');
});

it('asks before it discards an edit', async () => {
  await editFile('old', 'mine');
  await pressElement('Stop editing');
  await answerDialog('Keep editing');
  expect(screen.getByDisplayValue('mine')).toBeOnTheScreen();

  await pressElement('Stop editing');
  await answerDialog('Discard');
  expect(await findElement('old')).toBeOnTheScreen();
});

it.each([
  ['invalid UTF-8', Buffer.from('café', 'latin1'), /not valid UTF-8/],
  ['a file over 2 MB', 'log line\n'.repeat(300_000), /^Files over 2 MB cannot be edited/],
  ['binary content', Uint8Array.of(0x7f, 0), 'Not a text file'],
])('offers no editor for %s', async (_label, content, expectedText) => {
  await openFile(content);
  await findElement(expectedText);
  expect(screen.queryByLabelText('Edit')).toBeNull();
});

it('shows an image', async () => {
  await openFile(Uint8Array.of(1, 2, 3), 'logo.png');
  const image = await screen.findByLabelText('logo.png');
  expect(image.props.source).toEqual([{ uri: 'data:image/png;base64,AQID' }]);
});

it('loads a file that was opened while disconnected on Reconnect', async () => {
  const { server } = await renderWorkspace({ 'app.conf': 'content' });
  act(() => server.dropConnections());
  await pressElement('app.conf');
  await pressElement('Open');
  await findElement('Cannot open this file');

  await pressElement('Reconnect');

  expect(await findElement('content')).toBeOnTheScreen();
});

it('reports a file that is gone, and can try again', async () => {
  const { tree } = await renderWorkspace({ 'app.conf': '' });
  await pressElement('app.conf');
  tree.removeNode(PATH);
  await pressElement('Open');
  await findElement(`No such file or folder: cannot inspect ${PATH}`);

  tree.addFile(PATH, 'restored');
  await pressElement('Try again');
  expect(await findElement('restored')).toBeOnTheScreen();
});
