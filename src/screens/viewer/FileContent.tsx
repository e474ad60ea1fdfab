import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { MAX_IMAGE_BYTES, TAIL_BYTES, type TextFile, type ViewedFile } from '@/lib/files/loadViewedFile';
import type { ReadOnlyReason } from '@/lib/files/textDocument';
import { formatBytes } from '@/lib/text/format';

import { ImageView } from './ImageView';
import { TextLines } from './TextLines';

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  truncated: `Files over 2 MB cannot be edited. Only the last ${formatBytes(TAIL_BYTES)} of this one are shown.`,
  invalidUtf8: 'This file is not valid UTF-8, so saving it would alter its content.',
};

const REFUSALS = {
  binary: {
    title: 'Not a text file',
    message: 'Twinport shows text and images. Open this file in another app.',
  },
  oversized: {
    title: 'Too large to show',
    message: `Twinport shows text up to 2 MB and images up to ${formatBytes(MAX_IMAGE_BYTES)}.`,
  },
};

function TextContent({
  file: { document },
  onScrollText,
}: { file: TextFile } & Pick<FileContentProps, 'onScrollText'>): ReactElement {
  const { text, readOnlyReason } = document;
  if (text === '') {
    return (
      <EmptyState icon="fileText" title="This file is empty" message="Tap Edit to write something in it." />
    );
  }
  return (
    <>
      {readOnlyReason && (
        <Banner
          icon="lock"
          color="accent"
          title="Read-only"
          message={READ_ONLY_MESSAGES[readOnlyReason]}
          style={styles.banner}
        />
      )}
      <TextLines text={text} isTail={readOnlyReason === 'truncated'} onScroll={onScrollText} />
    </>
  );
}

interface FileContentProps {
  file: ViewedFile;
  name: string;
  /** What to do with a file that cannot be shown. */
  fallbackAction: { label: string; onPress: () => void };
  /** Receives the index in the text at which the top row starts. */
  onScrollText: (textOffset: number) => void;
}

export function FileContent({ file, name, fallbackAction, onScrollText }: FileContentProps): ReactElement {
  if (file.type === 'text') return <TextContent file={file} onScrollText={onScrollText} />;
  if (file.type === 'image') return <ImageView dataUri={file.dataUri} name={name} />;
  return (
    <EmptyState icon="file" {...REFUSALS[file.type]}>
      <Button {...fallbackAction} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.small },
});
