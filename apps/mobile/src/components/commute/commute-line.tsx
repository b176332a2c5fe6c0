import { MAX_WALKING_COMMUTE_KM, type CommuteSummary } from '@house-hunting/domain/search/commute-schemas';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { formatDistance } from '../listing/listing-labels';

/** The listing shows the others. */
const MAX_ROUTE_COUNT = 3;

/** `Matatu 2, 56 or 102 · 7.6 km`, or the distance alone. */
export function CommuteLine({ commute }: { commute: CommuteSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const distance = formatDistance(commute.distanceKm);
  const otherRoutes = commute.routes.slice(0, MAX_ROUTE_COUNT);
  const lastRoute = otherRoutes.pop();
  const routes =
    lastRoute && otherRoutes.length > 0
      ? t('commute.card.alternatives', { routes: otherRoutes.join(', '), lastRoute })
      : lastRoute;
  const distanceIcon = commute.distanceKm <= MAX_WALKING_COMMUTE_KM ? FootprintsIcon : BriefcaseIcon;
  const Icon = routes ? BusFrontIcon : distanceIcon;

  return (
    <Row gap="sm" style={styles.line}>
      <Icon size={16} color={colors.primary} />
      <Caption weight="semibold" color="text" style={styles.text}>
        {routes ? t('commute.card.routes', { routes, distance }) : t('commute.card.distance', { distance })}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginTop: SPACING.xs }, text: { flexShrink: 1 } });
