import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './tokens';

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  prefix?: string;
  /** Separates `prefix` from the input, for a prefix that is part of the value. */
  hasPrefixDivider?: boolean;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  hasPrefixDivider,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[
          styles.frame,
          (isFocused || error !== undefined) && styles.emphasized,
          error !== undefined && styles.invalid,
        ]}
      >
        {prefix !== undefined && (
          <Text
            weight={hasPrefixDivider ? 'bold' : undefined}
            color={hasPrefixDivider ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            aria-hidden
            suppressHighlighting
            onPress={() => inputRef.current?.focus()}
          >
            {prefix}
          </Text>
        )}
        {hasPrefixDivider && <View style={styles.divider} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: 1,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.control,
    },
    emphasized: { paddingHorizontal: SPACING.lg - 1, paddingVertical: 0, borderWidth: 2, borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    divider: { width: 1, height: SPACING.screen, marginHorizontal: SPACING.xs, backgroundColor: colors.border },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      fontSize: TYPOGRAPHY.body.fontSize,
      fontFamily: FONT_FAMILIES.medium,
      color: colors.text,
    },
    multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  }),
);
