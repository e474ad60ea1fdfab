import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Alert, type AlertButton, Platform } from 'react-native';

import { runInAct } from './actions';

export interface OpenDialog {
  title: string;
  /** Empty if the dialog has no message. */
  message: string;
  buttonLabels: string[];
  pressButton(label: string): void;
}

let openAlert: OpenDialog | null = null;

function recordAlert(title: string, message = '', buttons: AlertButton[] = []) {
  if (openAlert) throw new Error(`Alert "${title}" was opened over "${openAlert.title}"`);
  openAlert = {
    title,
    message,
    buttonLabels: buttons.map(({ text }) => text ?? ''),
    pressButton(label) {
      openAlert = null;
      buttons.find(({ text }) => text === label)?.onPress?.();
    },
  };
}

/** Makes the native alerts of iOS visible to `queryDialog`. */
export function captureAlerts() {
  openAlert = null;
  jest.spyOn(Alert, 'alert').mockImplementation(recordAlert);
}

function queryDialogCard(): OpenDialog | null {
  const [cardElement] = screen.UNSAFE_queryAllByProps({ role: 'alertdialog' });
  if (!cardElement) return null;
  const card = within(cardElement);
  const buttonLabels: string[] = card.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  const [title = '', message = ''] = card
    .getAllByText(/./)
    .slice(0, -buttonLabels.length)
    .map(({ props }) => String(props.children));
  return { title, message, buttonLabels, pressButton: (label) => fireEvent.press(card.getByText(label)) };
}

/** Returns the dialog on screen: the native alert on iOS, the card on Android. */
export function queryDialog() {
  return Platform.OS === 'ios' ? openAlert : queryDialogCard();
}

export function findDialog() {
  return waitFor(() => {
    const dialog = queryDialog();
    if (!dialog) throw new Error('No dialog is open');
    return dialog;
  });
}

/** Waits for a dialog and presses its button `label`. Resolves with the dialog, to check its text. */
export async function answerDialog(label: string) {
  const dialog = await findDialog();
  expect(dialog.buttonLabels).toContain(label);
  await runInAct(() => dialog.pressButton(label));
  return dialog;
}
