import { enterText, pressElement } from '../support/app/actions';
import { answerDialog } from '../support/app/dialogs';
import { chooseEntryAction, expectRows, HOME, renderWorkspace } from '../support/app/renderWorkspace';

it('10. creates, renames and deletes a remote folder', async () => {
  const { tree } = await renderWorkspace({ 'logs/': '' });

  await pressElement('New folder');
  await enterText('Folder name', 'logs2');
  await pressElement('Create');
  await expectRows('remote', ['logs', 'logs2']);

  await chooseEntryAction('logs2', 'Rename');
  await enterText('New name', 'logs3');
  await pressElement('Rename');
  await expectRows('remote', ['logs', 'logs3']);

  await chooseEntryAction('logs3', 'Delete');
  expect((await answerDialog('Delete')).title).toBe('Delete “logs3”?');
  await expectRows('remote', ['logs']);
  expect(tree.listNames(HOME)).toEqual(['logs']);
});
