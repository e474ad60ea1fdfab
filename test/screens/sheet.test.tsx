import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormSwitch } from '@/components/ui/FormRow';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHost } from '@/components/ui/SheetHost';

const mockDispatchCommand = jest.fn();

// The real controls, unlike the preset's mocks, send a command to revert a change that their owner rejects.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: ({ supportedCommands }) =>
    Object.fromEntries(
      supportedCommands.map((name) => [name, (_view, ...values) => mockDispatchCommand(name, ...values)]),
    ),
}));

afterEach(() => jest.clearAllMocks());

/** Holds its state outside the sheet, and rejects digits. */
function FormSheet() {
  const [text, setText] = useState('ac');
  const [isOn, setIsOn] = useState(false);
  return (
    <Sheet accessibilityLabel="Form" onClose={() => {}}>
      <Input aria-label="Name" value={text} onChangeText={(next) => setText(next.replace(/\d/g, ''))} />
      <FormSwitch label="Remember" isOn={isOn} onChange={setIsOn} />
    </Sheet>
  );
}

const renderInHost = (children: ReactNode) => render(<>{children}</>, { wrapper: SheetHost });

function sendNativeChange(label: string, nativeEvent: object) {
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent });
}

describe('a controlled input whose state is outside the sheet', () => {
  beforeEach(() => {
    renderInHost(<FormSheet />);
  });

  it('does not rewrite the native text for an accepted edit', () => {
    sendNativeChange('Name', { text: 'abc', eventCount: 1 });

    expect(screen.getByLabelText('Name')).toHaveProp('text', 'abc');
    expect(mockDispatchCommand).not.toHaveBeenCalled();
  });

  it('reverts the native text for a rejected edit', () => {
    sendNativeChange('Name', { text: 'a1c', eventCount: 1 });

    expect(mockDispatchCommand.mock.calls).toEqual([['setTextAndSelection', 1, 'ac', -1, -1]]);
  });

  it('does not revert a switch', () => {
    sendNativeChange('Remember', { value: true });

    expect(screen.getByLabelText('Remember')).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);
    expect(mockDispatchCommand).not.toHaveBeenCalled();
  });
});

describe('the keyboard', () => {
  const createSheet = (name: string, onClose = () => {}) => (
    <Sheet key={name} accessibilityLabel={name} onClose={onClose}>
      {null}
    </Sheet>
  );

  function pressScrimWithKeyboard(focusedInput: object | null) {
    const onClose = jest.fn();
    renderInHost(createSheet('Top', onClose));
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    fireEvent.press(screen.getByLabelText('Dismiss'));
    return { dismissCount: dismiss.mock.calls.length, closeCount: onClose.mock.calls.length };
  }

  it('of an input is dismissed by a tap on the scrim, and the sheet stays', () => {
    expect(pressScrimWithKeyboard({})).toEqual({ dismissCount: 1, closeCount: 0 });
  });

  it('of a WebView does not keep a tap on the scrim from closing the sheet', () => {
    expect(pressScrimWithKeyboard(null)).toEqual({ dismissCount: 0, closeCount: 1 });
  });

  it.each([
    { remainingName: 'Bottom', dismissCount: 1 },
    { remainingName: 'Top', dismissCount: 0 },
  ])(
    'is dismissed $dismissCount times if only $remainingName stays open',
    ({ remainingName, dismissCount }) => {
      renderInHost([createSheet('Bottom'), createSheet('Top')]);
      const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

      screen.rerender(<>{[createSheet(remainingName)]}</>);

      expect(dismiss).toHaveBeenCalledTimes(dismissCount);
    },
  );
});

it.each([
  { elapsedMs: 150, isCaptured: true },
  { elapsedMs: 400, isCaptured: false },
])('a touch $elapsedMs ms after a sheet opens is captured: $isCaptured', ({ elapsedMs, isCaptured }) => {
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
  renderInHost(<FormSheet />);
  getTime.mockReturnValue(elapsedMs);

  const overlay = screen.UNSAFE_root.find(({ props }) => props.onStartShouldSetResponderCapture);

  expect(overlay.props.onStartShouldSetResponderCapture()).toBe(isCaptured);
  getTime.mockRestore();
});
