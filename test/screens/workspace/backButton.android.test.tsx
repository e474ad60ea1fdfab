import { screen, waitFor } from '@testing-library/react-native';

import { enterText, findElement, pressAndroidBack, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { chooseEntryAction, expectRows, renderWorkspace } from '../../support/app/renderWorkspace';

it('leaves selection, and then goes up a directory', async () => {
  await renderWorkspace({ 'logs/a': '' });
  await pressElement('logs');
  await chooseEntryAction('a', 'Select');

  await pressAndroidBack();
  expect(screen.queryByText('1 selected')).toBeNull();
  await expectRows('remote', ['a']);

  await pressAndroidBack();
  await expectRows('remote', ['logs']);
});

it('leaves the Workspace from the top level', async () => {
  await renderWorkspace();
  await pressElement('Root folder');
  await pressAndroidBack();
  await waitFor(() => expect(screen.queryByTestId('remote-pane')).toBeNull());
});

it('closes a sheet, and then the viewer, without going up', async () => {
  await renderWorkspace({ 'a.txt': 'content' });
  await pressElement('a.txt');
  await pressAndroidBack();
  await pressElement('a.txt');
  await pressElement('Open');
  await findElement('content');
  await pressAndroidBack();
  await expectRows('remote', ['a.txt']);
});

it('asks before it leaves an edit, and returns to the viewer', async () => {
  await renderWorkspace({ 'a.txt': 'content' });
  for (const name of ['a.txt', 'Open', 'Edit']) await pressElement(name);
  await enterText('File content', 'edited');
  await pressAndroidBack();
  await answerDialog('Discard');
  expect(await findElement('content')).toBeOnTheScreen();
});
