import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { SPACING } from '../ui/tokens';
import { useOpenUrl } from './actions/use-open-url';

/** With less room than a phone number needs, a `CallButton` moves below it. */
export const MIN_PHONE_WIDTH = 120;

/** `label` names the person for a screen reader. */
export function CallButton({ phone, label }: { phone: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const url = `tel:${phone}`;
  return (
    <Button
      label={t('bookingParts.contacts.callShort')}
      accessibilityLabel={label}
      icon={PhoneIcon}
      variant="tonal"
      isSmall
      onPress={() => openUrl(url)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
