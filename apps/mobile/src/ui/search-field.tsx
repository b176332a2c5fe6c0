import CircleXIcon from 'lucide-react-native/icons/circle-x';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { createThemedStyles, useColors } from './theme';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="sm" style={[styles.frame, isFocused && styles.focused]}>
      <SearchIcon size={18} color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleXIcon}
          label={t('common.clear')}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      paddingLeft: SPACING.lg,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, backgroundColor: colors.background },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      color: colors.text,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: TYPOGRAPHY.body.fontSize,
    },
  }),
);
