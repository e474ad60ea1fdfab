import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import { useMessageText } from '@/hooks/useMessageText';
import type { ConnError } from '@/lib/errors';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface DetailBoxProps {
  text: string;
  caption?: string;
  /** What `text` is, for the copy button and its toast: "Fingerprint". */
  subject: string;
  isDanger?: boolean;
}

/** Technical text on black, with a copy button. */
export function DetailBox({ text, caption, subject, isDanger }: DetailBoxProps): ReactElement {
  const getMessageText = useMessageText();
  const copyText = useCopyText();
  const displayedText = getMessageText(text, true);

  return (
    <View style={[styles.box, isDanger && styles.dangerBox]}>
      <View style={styles.texts}>
        {caption !== undefined && (
          <Text variant="metadata" color={isDanger ? 'danger' : 'textTertiary'}>
            {caption}
          </Text>
        )}
        <Text variant="monoSmall" color={caption === undefined ? 'textSecondary' : 'textPrimary'}>
          {displayedText}
        </Text>
      </View>
      <IconButton
        icon="copy"
        accessibilityLabel={`Copy ${subject.toLowerCase()}`}
        variant="plain"
        size={36}
        onPress={() => copyText(displayedText, subject)}
      />
    </View>
  );
}

/** The code and the copyable detail line of `error`. */
export function ErrorDetail({ error }: { error: Pick<ConnError, 'code' | 'detail'> }): ReactElement {
  return <DetailBox subject="Error details" text={[error.code, error.detail].filter(Boolean).join(' · ')} />;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 14,
    paddingRight: spacing.tiny,
    paddingVertical: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  dangerBox: { borderColor: `${colors.danger}99` },
  texts: { flex: 1, gap: 2, paddingVertical: 9 },
});
