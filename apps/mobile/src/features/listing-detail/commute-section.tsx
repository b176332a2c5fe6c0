import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { MAX_WALKING_COMMUTE_KM, type Workplace } from '@house-hunting/domain/search/commute-schemas';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommutes, useWorkplace } from '../../api/commute-queries';
import { getWorkplaceName, hasRouteCoverage } from '../../components/commute/commute-labels';
import { formatDistance } from '../../components/listing/listing-labels';
import { Card } from '../../ui/card';
import { Section } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Caption } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { CommuteStep, RideSteps } from './commute-steps';

function CommuteDetails({ origin, workplace }: { origin: Coordinates; workplace: Workplace }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reloadData } = useCommutes([origin]);
  const [firstRide, secondRide] = data?.commutes[0]?.rides ?? [];
  // The server's distance is the one on the listing's card. Offline, the phone calculates it.
  const distanceKm = data?.commutes[0]?.distanceKm ?? calculateDistanceKm(origin, workplace);
  const title = t('commute.card.distance', { distance: formatDistance(distanceKm) });

  if (data && firstRide)
    return (
      <>
        <Card>
          <RideSteps firstRide={firstRide} secondRide={secondRide} />
        </Card>
        <Caption>{t('commute.section.credit', { source: data.source.name, year: String(data.source.year) })}</Caption>
      </>
    );
  if (distanceKm <= MAX_WALKING_COMMUTE_KM)
    return (
      <Card>
        <CommuteStep icon={FootprintsIcon} title={title} detail={t('commute.section.walkable')} />
      </Card>
    );
  if (data)
    return (
      <Card>
        <CommuteStep
          icon={BriefcaseIcon}
          title={title}
          detail={hasRouteCoverage(workplace) ? t('commute.section.noRoute') : t('commute.section.straightLine')}
        />
      </Card>
    );
  if (error)
    return (
      <Card>
        <CommuteStep icon={BriefcaseIcon} title={title} detail={t('commute.section.failed')}>
          <TextLink label={t('common.retry')} variant="caption" onPress={reloadData} />
        </CommuteStep>
      </Card>
    );
  return (
    <Skeleton>
      <SkeletonBlock height={170} />
    </Skeleton>
  );
}

/** Renders nothing until the user has set a workplace. */
export function CommuteSection({ origin }: { origin: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  if (!workplace) return null;
  return (
    <Section title={t('commute.section.title', { name: getWorkplaceName(workplace) })}>
      <CommuteDetails origin={origin} workplace={workplace} />
    </Section>
  );
}
