import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

type Name = string | RegExp;

/** Flushes the updates that `action` causes. Its result is not awaited: a handler may wait for a dialog. */
export async function runInAct(action: () => unknown) {
  await act(async () => void action());
}

/** Waits for the topmost element with this accessibility label or, if none has it, with this text. */
export function findElement(name: Name) {
  return waitFor(() => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1)!);
}

export async function pressElement(name: Name) {
  const element = await findElement(name);
  await runInAct(() => fireEvent.press(element));
}

export async function enterText(label: Name, text: string) {
  const field = await waitFor(() => screen.getAllByLabelText(label).at(-1)!);
  await runInAct(() => fireEvent.changeText(field, text));
}

/** Opens the long-press menu of an element. A menu behind a button opens with `pressElement`. */
export async function openMenu(name: Name) {
  fireEvent(await findElement(name), 'longPress');
}

export async function chooseMenuItem(label: Name) {
  const item = await screen.findByRole('menuitem', { name: label });
  await runInAct(() => fireEvent.press(item));
}

export function openTab(name: 'Connections' | 'Transfers' | 'Settings') {
  return pressElement(new RegExp(`^${name}(, .*)?$`));
}

/** Presses Android's back button. The system sends it to the topmost Modal, if one is open. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  await runInAct(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}
