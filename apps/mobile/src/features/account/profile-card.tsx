import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/shared-queries';
import { useAppNavigation } from '../../components/routes';
import { Card } from '../../ui/card';
import { Row, TextColumn } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { useColors } from '../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '../../ui/tokens';

/** Fits a phone number. With less room, Edit moves below it. */
const MIN_TEXT_WIDTH = 110;

function getInitials(displayName: string): string {
  return displayName
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const { displayName, phone } = useCurrentUser();
  return (
    <Card isFilled>
      <Row gap="md">
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
          {displayName ? (
            <Text variant="heading" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {getInitials(displayName)}
            </Text>
          ) : (
            <UserRoundIcon size={24} color={colors.primary} />
          )}
        </View>
        <Row fill gap="sm" wrap>
          <TextColumn minWidth={MIN_TEXT_WIDTH}>
            <Text variant="heading">{displayName || t('account.profile.addName')}</Text>
            <Text color="textSecondary">{formatPhone(phone)}</Text>
          </TextColumn>
          <TextLink
            label={t('account.profile.edit')}
            onPress={() => navigation.navigate('EditName', { isFirstSignIn: false })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
