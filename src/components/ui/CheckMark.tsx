import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The circle of a selectable row. The row itself carries the checkbox role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkCircle' : 'emptyCircle'}
      size={24}
      color={isChecked ? 'accent' : 'textTertiary'}
    />
  );
}
