import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

/** A longer line is split into several rows, so that minified text stays scrollable. */
const ROW_TEXT = /[^]{1,1000}/gu;
const MAX_UNSPLIT_LENGTH = 1000;
/** Every glyph of JetBrains Mono is 0.6 em wide. */
const DIGIT_WIDTH = 0.6 * 12;
const EDIT_BUTTON_CLEARANCE = 80;

export const CODE_STYLE = { fontSize: 13, lineHeight: 20 };

interface Row {
  /** Null for the continuation of a long line. */
  lineNumber: number | null;
  text: string;
  /** The index of `text` in the whole text. */
  offset: number;
}

function splitRows(text: string): Row[] {
  const lines = (text.endsWith('\n') ? text.slice(0, -1) : text).split('\n');
  const rows: Row[] = [];
  let offset = 0;
  lines.forEach((line, lineIndex) => {
    const parts = line.length > MAX_UNSPLIT_LENGTH ? (line.match(ROW_TEXT) ?? []) : [line];
    parts.forEach((part, partIndex) => {
      rows.push({ lineNumber: partIndex === 0 ? lineIndex + 1 : null, text: part, offset });
      offset += part.length;
    });
    offset += 1;
  });
  return rows;
}

interface TextLinesProps {
  text: string;
  /** The end of a larger file: it starts scrolled to the bottom, and its line numbers are unknown. */
  isTail: boolean;
  /** Receives the index in `text` at which the top row starts. */
  onScroll: (textOffset: number) => void;
}

export function TextLines({ text, isTail, onScroll }: TextLinesProps): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(() => splitRows(text), [text]);
  const paddingBottom = useBottomInset() + (isTail ? spacing.gutter : EDIT_BUTTON_CLEARANCE);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const numberWidth = Math.ceil(String(rows.length).length * DIGIT_WIDTH * fontScale) + 1;

  return (
    <FlashList
      ref={listRef}
      data={rows}
      onLoad={() => onScroll(0)}
      onScroll={() => onScroll(rows[listRef.current?.getFirstVisibleIndex() ?? 0]?.offset ?? 0)}
      indicatorStyle="white"
      maintainVisibleContentPosition={{ startRenderingFromBottom: isTail }}
      contentContainerStyle={{ paddingTop: spacing.gap, paddingBottom }}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {!isTail && (
            <Text
              aria-hidden
              variant="monoSmall"
              color="textTertiary"
              align="right"
              style={[styles.number, { width: numberWidth }]}
            >
              {item.lineNumber}
            </Text>
          )}
          <Text selectable variant="mono" style={styles.text}>
            {escapeControlCharacters(item.text, true) || ' '}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingHorizontal: spacing.gutter },
  number: { lineHeight: CODE_STYLE.lineHeight },
  text: { ...CODE_STYLE, flex: 1, minWidth: 0 },
});
