import { type ReactElement, useState } from 'react';

import { useMessageText } from '@/hooks/useMessageText';
import { getErrorMessage } from '@/lib/errors';

import { Button } from './Button';
import { ButtonStack } from './ButtonStack';
import { Hero, type HeroProps } from './Hero';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptSheetProps extends Pick<HeroProps, 'icon' | 'iconColor' | 'title' | 'message'> {
  field: Omit<TextFieldProps, 'value' | 'onChangeText'>;
  initialText?: string;
  submitLabel: string;
  /** Returns the error to show for non-empty text, which also disables the submit button. */
  validate?: (text: string) => string | undefined;
  /** Shown whatever the text is, and disables the submit button. */
  blockingError?: string;
  /** The sheet closes when this succeeds. If it throws, the message is shown and the text is kept. */
  onSubmit: (text: string) => void | Promise<void>;
  onClose: () => void;
}

/** A sheet that asks for one line of text. */
export function TextPromptSheet({
  field,
  initialText = '',
  submitLabel,
  validate,
  blockingError,
  onSubmit,
  onClose,
  ...heroProps
}: TextPromptSheetProps): ReactElement {
  const getMessageText = useMessageText();
  const [text, setText] = useState(initialText);
  const [submitError, setSubmitError] = useState(field.error);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const validationError = blockingError ?? (text === '' ? undefined : validate?.(text));
  const canSubmit = text !== '' && validationError === undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmitError(undefined);
  }

  async function submitText(): Promise<void> {
    if (!canSubmit || isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setSubmitError(getMessageText(getErrorMessage(error)));
      setIsSubmitting(false);
    }
  }

  return (
    <Sheet accessibilityLabel={heroProps.title} onClose={onClose}>
      <Hero {...heroProps} />
      <TextField
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        value={text}
        error={validationError ?? submitError}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <ButtonStack>
        <Button label={submitLabel} isDisabled={!canSubmit} isBusy={isSubmitting} onPress={submitText} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ButtonStack>
    </Sheet>
  );
}
