import { use, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';

import { formStrings } from '@/constants/strings/forms';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Field } from './Field';
import { ScrollViewportContext } from './useScrollViewport';

interface TextFieldProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'onSubmitEditing'
  | 'returnKeyType'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
  /** Drives the character count. Input is never truncated; the schema rejects longer text. */
  maxLength?: number;
  isOptional?: boolean;
  /** Makes the field multiline, with this many lines at least. */
  lineCount?: number;
}

/** Height that the label and margins need beside a multiline input within the viewport. */
const FIELD_CHROME_HEIGHT = 56;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, value, onChange, error, hint, maxLength, isOptional, lineCount, ...inputProps } =
    props;
  const { colors, isDark } = useTheme();
  const viewport = use(ScrollViewportContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  const showsCount = maxLength !== undefined && value !== '';
  const accessory = (showsCount || isOptional) && (
    <AppText
      variant="caption"
      color={showsCount && value.length > maxLength ? 'error' : 'textMuted'}
      isTabular
    >
      {showsCount ? formStrings.characterCount(value.length, maxLength) : formStrings.optional}
    </AppText>
  );
  // A multiline input never outgrows the viewport, so its own scrolling keeps the caret visible.
  const maxHeight = Math.max(MIN_TOUCH_SIZE, viewport.height - FIELD_CHROME_HEIGHT);
  const multilineStyle = lineCount !== undefined && {
    minHeight: Math.min(maxHeight, lineCount * TYPOGRAPHY.body.lineHeight + 2 * SPACING.md),
    maxHeight,
  };
  const restingBorderColor = isFocused ? colors.accent : colors.outline;

  return (
    <Field ref={fieldRef} label={label} accessory={accessory} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        multiline={lineCount !== undefined}
        autoComplete="off"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        onFocus={() => {
          setIsFocused(true);
          viewport.setFocusedField(fieldRef.current);
        }}
        onBlur={() => {
          setIsFocused(false);
          viewport.setFocusedField(null);
        }}
        style={[
          styles.input,
          multilineStyle && [styles.multiline, multilineStyle],
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : restingBorderColor,
          },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
});
