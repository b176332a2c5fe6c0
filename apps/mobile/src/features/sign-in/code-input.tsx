import { SIGN_IN_CODE_LENGTH } from '@house-hunting/domain/accounts/account-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isEditable: boolean;
  onChange(code: string): void;
}

/** One real input lies over the digit boxes, so that SMS autofill and paste enter the whole code. */
export function CodeInput({ code, isInvalid, isEditable, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing after a full code starts a new one.
    const isAppended = code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length && digits.startsWith(code);
    onChange((isAppended ? digits.slice(code.length) : digits).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.current, isInvalid && styles.invalid]}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={handleChangeText}
        readOnly={!isEditable}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    box: {
      flex: 1,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.control,
    },
    current: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.error },
    // iOS delivers no touches to a fully transparent view.
    input: { opacity: 0.02, color: 'transparent' },
  }),
);
