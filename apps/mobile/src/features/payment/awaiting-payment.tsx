import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { t } from 'i18next';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { ScreenFooter } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { Timeline } from '../../components/timeline';
import { Column } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

const ROTATION_MS = 1400;
const RING_SIZE = 140;

function PhoneSpinner(): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const rotation = useSharedValue(0);
  useEffect(
    () => rotation.set(withRepeat(withTiming(360, { duration: ROTATION_MS, easing: Easing.linear }), -1)),
    [rotation],
  );
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  return (
    <View style={styles.spinner}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, rotationStyle]} />
      <View style={styles.disc}>
        <SmartphoneIcon size={44} color={colors.primary} />
      </View>
    </View>
  );
}

function getWaitingTexts(booking: Booking, isOverdue: boolean): { title: string; message: string } {
  if (isOverdue)
    return {
      title: t('payment.stillConfirming'),
      message: t('payment.waiting.overdueMessage'),
    };

  const recipient = booking.payerPhone ? formatPhone(booking.payerPhone) : t('payment.waiting.yourPhone');
  const prompt = { amount: formatKes(booking.feeKes), recipient };
  return booking.status === 'initiated'
    ? { title: t('payment.waiting.sendingTitle'), message: t('payment.waiting.sendingMessage', prompt) }
    : { title: t('payment.waiting.sentTitle'), message: t('payment.waiting.sentMessage', prompt) };
}

export function AwaitingPayment({ booking, isOverdue }: { booking: Booking; isOverdue: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPromptSent = booking.status !== 'initiated';
  const { title, message } = getWaitingTexts(booking, isOverdue);
  useAnnouncement(title);

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <PhoneSpinner />
        <Column gap="sm" style={styles.text}>
          <Heading variant="title" align="center">
            {title}
          </Heading>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        <Timeline
          steps={[
            {
              title: isPromptSent ? t('payment.waiting.sentStep') : t('payment.waiting.sendingStep'),
              state: isPromptSent ? 'done' : 'current',
            },
            {
              title: isOverdue ? t('payment.waiting.mpesaStep') : t('payment.waiting.pinStep'),
              state: isPromptSent ? 'current' : 'upcoming',
            },
            { title: t('payment.waiting.reservedStep'), state: 'upcoming' },
          ]}
        />
      </ScreenBody>
      <ScreenFooter isPlain>
        <Caption align="center">{t('payment.waiting.canLeave')}</Caption>
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { justifyContent: 'center' },
    spinner: { width: RING_SIZE, height: RING_SIZE, alignSelf: 'center', padding: SPACING.lg },
    ring: {
      borderWidth: 4,
      borderRadius: RING_SIZE / 2,
      borderColor: colors.primaryContainer,
      borderTopColor: colors.primary,
      borderRightColor: colors.primary,
    },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
    text: { marginVertical: SPACING.sm, paddingHorizontal: SPACING.screen },
  }),
);
