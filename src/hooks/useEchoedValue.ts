import { useLayoutEffect, useState } from 'react';

/**
 * Returns the value and change handler for a controlled native input. The value of a change is returned
 * for one commit, after which `value` applies again.
 *
 * A Sheet's children receive their owner's state one commit late. Without the echo, React Native treats
 * each change as rejected and reverts the native view, which moves the caret and ends an IME composition.
 */
export function useEchoedValue<Value>(
  value: Value | undefined,
  onChange: ((value: Value) => void) | undefined,
): [Value | undefined, (value: Value) => void] {
  const [echoedValue, setEchoedValue] = useState<Value>();

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- It must be batched with the update of SheetHost.
    if (echoedValue !== undefined) setEchoedValue(undefined);
  }, [echoedValue]);

  function changeValue(nextValue: Value): void {
    if (value !== undefined) setEchoedValue(nextValue);
    onChange?.(nextValue);
  }

  return [echoedValue ?? value, changeValue];
}
