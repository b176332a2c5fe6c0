import { sendCodeSchema } from '@house-hunting/domain/accounts/account-schemas';
import type { LegalPageName } from '@house-hunting/domain/settings/settings-schemas';
import { Image } from 'expo-image';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import signInPhoto from '../../../assets/sign-in.webp';
import { useApiClient } from '../../api/api-context';
import { getErrorMessage } from '../../api/error-messages';
import { useSession } from '../../api/session-provider';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { PhoneField } from '../../components/forms/phone-field';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import type { ScreenProps } from '../../components/routes';
import { ScreenFooter } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { StatusBarScrim } from '../../components/screen/status-bar-scrim';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, CompactTextProvider, Heading, Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { LanguageSwitch } from './language-switch';
import { sendCode } from './send-code';

/** On a shorter screen, or with larger text, the subtitle would push the field's error and its link beneath the two buttons. */
const MIN_SUBTITLE_SCREEN_HEIGHT = 640;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isTallScreen = useSafeAreaFrame().height >= MIN_SUBTITLE_SCREEN_HEIGHT * fontScale;
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  const { state } = useSession();
  const endReason = state?.status === 'guest' ? state.endReason : undefined;
  const reason = route.params?.reason;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  const { values, getTextProps, submitAction } = useSchemaForm(sendCodeSchema, { phone: '' }, async ({ phone }) => {
    await sendCode(apiClient, phone);
    navigation.navigate('EnterCode', { phone, isCodeSent: true });
  });
  const phoneProps = getTextProps('phone');
  const sendError = submitAction.error ? getErrorMessage(submitAction.error) : undefined;

  function enterExistingCode(): void {
    const { data } = sendCodeSchema.safeParse(values);
    // Submitting an invalid number sends nothing and shows the field's error.
    if (data) navigation.navigate('EnterCode', { phone: data.phone, isCodeSent: false });
    else submitAction.runAction();
  }

  function renderLink(pageName: LegalPageName): ReactElement {
    return <Caption role="link" style={styles.link} onPress={() => openUrl(apiClient.getLegalPageUrl(pageName))} />;
  }

  const footer = (
    <ScreenFooter isPlain>
      <Button label={t('signIn.sendCode')} onPress={submitAction.runAction} isBusy={submitAction.isRunning} />
      {!reason && !isKeyboardVisible && (
        <Button label={t('guest.browseFirst')} variant="secondary" onPress={() => navigation.replace('Tabs')} />
      )}
      <Caption align="center">
        <Trans
          t={t}
          i18nKey="signIn.consent"
          components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
        />
      </Caption>
    </ScreenFooter>
  );

  return (
    <FormBody footer={footer} contentStyle={styles.content}>
      <View style={[styles.photo, { minHeight: insets.top + 96, paddingTop: insets.top + SPACING.sm }]}>
        <Image source={signInPhoto} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <StatusBarScrim />
        <Row justify={reason ? 'space-between' : 'flex-end'}>
          {reason && (
            <IconButton
              icon={ArrowLeftIcon}
              label={t('common.goBack')}
              variant="floating"
              onPress={navigation.goBack}
            />
          )}
          <CompactTextProvider>
            <LanguageSwitch />
          </CompactTextProvider>
        </Row>
      </View>
      <Column gap="lg" style={styles.panel}>
        <Column gap="sm">
          <Heading variant="display">{reason ? t(`guest.reasons.${reason}`) : t('signIn.title')}</Heading>
          {reason && <Text color="textSecondary">{t('guest.returnNote')}</Text>}
          {!reason && isTallScreen && <Text color="textSecondary">{t('signIn.subtitle')}</Text>}
        </Column>
        {endReason === 'expired' && (
          <Notice tone="warning" icon={ClockIcon} title={t('errors.codes.unauthenticated')} />
        )}
        {endReason === 'deleted' && !reason && (
          <Notice tone="primary" icon={CircleCheckIcon} title={t('signIn.dataDeleted')} />
        )}
        <PhoneField
          label={t('signIn.phoneLabel')}
          hint={t('signIn.phoneHint')}
          {...phoneProps}
          error={phoneProps.error ?? sendError}
          onSubmitEditing={() => submitAction.runAction()}
        />
        <Row>
          <TextLink label={t('signIn.haveCode')} onPress={enterExistingCode} />
        </Row>
      </Column>
    </FormBody>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.sm },
    photo: { flexGrow: 1, paddingHorizontal: SPACING.screen },
    panel: {
      marginTop: -RADIUS.sheet,
      paddingHorizontal: SPACING.screen,
      paddingTop: SPACING.xl,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.background,
    },
    link: { textDecorationLine: 'underline' },
  }),
);
