import { type ReactElement, type ReactNode, useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetStackContext } from './SheetHost';

export interface SheetProps {
  /** The name of the sheet for screen readers. */
  accessibilityLabel: string;
  /** Called on a drag down, a tap outside and Android's back button. The owner then unmounts the sheet. */
  onClose: () => void;
  /** Laid out in a scrolling column with gutters and a gap. */
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its children render in SheetHost at the root of the
 * app: they see the app's contexts and the root navigator, but no context of the screen that owns them.
 * They render one commit after their owner, so a controlled native input needs `useEchoedValue`.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const id = useId();
  const sheetStack = useContext(SheetStackContext);

  // A layout effect runs before the children mount, so this does not undo their `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => sheetStack?.getState().showSheet(id, props), [sheetStack, id, props]);
  useLayoutEffect(() => () => sheetStack?.getState().closeSheet(id), [sheetStack, id]);
  return null;
}
