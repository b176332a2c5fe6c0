import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import UserXIcon from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TONES } from '../../ui/tokens';

export function ListerCard({
  listing: { listerRole, listerAnswerRate, listerSince },
}: {
  listing: Listing;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (!listerRole && !listerAnswerRate) return null;

  const roleText = listerRole && t([`listingDetail.lister.roles.${listerRole}`, 'listingDetail.lister.roles.unknown']);
  const isLow = listerAnswerRate && listerAnswerRate.answeredCount < listerAnswerRate.bookingCount / 2;
  const { container, content } = TONES[isLow ? 'warning' : 'primary'];
  const Icon = isLow ? UserXIcon : UserCheckIcon;
  return (
    <Card>
      <Row gap="md">
        <View style={[styles.iconFrame, { backgroundColor: colors[container] }]}>
          <Icon size={20} color={colors[content]} />
        </View>
        <Column fill>
          <Text weight="bold">{roleText ?? t('listingDetail.lister.title')}</Text>
          {listerAnswerRate && <Caption>{t('listingDetail.lister.answerRate', listerAnswerRate)}</Caption>}
          {listerSince !== null && (
            <Caption>
              {t('listingDetail.lister.since', {
                date: formatDate(listerSince),
                year: formatNairobiTime(listerSince, 'yyyy'),
              })}
            </Caption>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ iconFrame: { padding: SPACING.md, borderRadius: RADIUS.pill } });
