import { createDialogStore } from '@/stores/dialogStore';

const REQUEST = { title: 'Discard changes?', confirmLabel: 'Discard' };

test('a double tap asks once, and only the first caller is confirmed', async () => {
  const dialogs = createDialogStore();
  const answers = [dialogs.getState().confirm(REQUEST), dialogs.getState().confirm(REQUEST)];
  dialogs.getState().queue[0].respond('confirm');
  expect(dialogs.getState().queue).toEqual([]);
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a different question waits for its turn', () => {
  const dialogs = createDialogStore();
  void dialogs.getState().confirm(REQUEST);
  void dialogs.getState().confirm({ ...REQUEST, message: 'Another file' });
  expect(dialogs.getState().queue).toHaveLength(2);
});
