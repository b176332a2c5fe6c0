import type { Ride } from '@house-hunting/domain/search/commute-schemas';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../components/listing/listing-labels';
import { Column, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface CommuteStepProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
}

export function CommuteStep({
  icon: Icon,
  title,
  detail,
  children,
}: PropsWithChildren<CommuteStepProps>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.iconFrame}>
        <Icon size={18} color={colors.text} />
      </View>
      <Column fill style={styles.stepText}>
        <Caption weight="bold" color="text">
          {title}
        </Caption>
        {detail !== undefined && <Caption>{detail}</Caption>}
        {children}
      </Column>
    </Row>
  );
}

function RideStep({ title, ride }: { title: string; ride: Ride }): ReactElement {
  const styles = useStyles();
  return (
    <CommuteStep icon={BusFrontIcon} title={title}>
      <Row wrap style={styles.routes}>
        {ride.routes.map((route) => (
          <View key={route} style={styles.route}>
            <Caption weight="bold" color="background">
              {route}
            </Caption>
          </View>
        ))}
      </Row>
    </CommuteStep>
  );
}

export function RideSteps({ firstRide, secondRide }: { firstRide: Ride; secondRide?: Ride }): ReactElement {
  const { t } = useTranslation();
  const lastRide = secondRide ?? firstRide;
  const transferWalk =
    secondRide && secondRide.fromStage !== firstRide.toStage
      ? t('commute.section.changeWalk', {
          distance: formatDistance(secondRide.walkBeforeKm),
          stage: secondRide.fromStage,
        })
      : undefined;

  return (
    <>
      <CommuteStep
        icon={FootprintsIcon}
        title={t('commute.section.walk', { distance: formatDistance(firstRide.walkBeforeKm) })}
        detail={t('commute.section.toStage', { stage: firstRide.fromStage })}
      />
      <RideStep title={secondRide ? t('commute.section.firstRide') : t('commute.oneRide')} ride={firstRide} />
      {secondRide && (
        <>
          <CommuteStep
            icon={ArrowLeftRightIcon}
            title={t('commute.section.change', { stage: firstRide.toStage })}
            detail={transferWalk}
          />
          <RideStep title={t('commute.section.secondRide')} ride={secondRide} />
        </>
      )}
      <CommuteStep
        icon={FootprintsIcon}
        title={t('commute.section.walk', { distance: formatDistance(lastRide.walkAfterKm) })}
        detail={t('commute.section.fromStage', { stage: lastRide.toStage })}
      />
    </>
  );
}

const ICON_FRAME_SIZE = 36;

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    iconFrame: {
      width: ICON_FRAME_SIZE,
      height: ICON_FRAME_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    stepText: { minHeight: ICON_FRAME_SIZE, justifyContent: 'center' },
    routes: { gap: 6, marginTop: SPACING.xs },
    route: {
      paddingHorizontal: SPACING.sm,
      paddingVertical: 1,
      borderRadius: SPACING.sm,
      backgroundColor: colors.text,
    },
  }),
);
