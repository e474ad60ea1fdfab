import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';

import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

/** The error beside a field. It renders nothing without a message, and announces each new one. */
export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="footnote" color="danger" style={style}>
      {message}
    </Text>
  );
}
