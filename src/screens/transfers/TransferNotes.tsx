import type { ReactElement } from 'react';

import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatInteger } from '@/lib/text/format';
import type { Transfer, TransferNote } from '@/lib/transfers/Transfer';

const GROUPS: { type: TransferNote['type']; title: string }[] = [
  { type: 'failed', title: 'Not copied' },
  { type: 'skipped', title: 'Skipped' },
  { type: 'renamed', title: 'Renamed' },
  { type: 'restarted', title: 'Started over' },
];

/** One group for each type of note that `transfer` has. */
export function TransferNotes({ notes, noteCounts }: Pick<Transfer, 'notes' | 'noteCounts'>): ReactElement[] {
  return GROUPS.filter(({ type }) => noteCounts[type] > 0).map(({ type, title }) => {
    const listedNotes = notes.filter((note) => note.type === type);
    const unlistedCount = noteCounts[type] - listedNotes.length;
    return (
      <FormGroup
        key={type}
        title={title}
        footer={unlistedCount > 0 ? `${formatInteger(unlistedCount)} more not listed` : undefined}
      >
        {listedNotes.map(({ path, message }, index) => (
          <FormRow
            key={index}
            label={escapeControlCharacters(path)}
            description={escapeControlCharacters(message)}
          />
        ))}
      </FormGroup>
    );
  });
}
