import { sendCodeSchema } from '@house-hunting/domain/accounts/account-schemas';
import type { LegalPageName } from '@house-hunting/domain/settings/settings-schemas';
import { Image } from 'expo-image';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import signInPhoto from '../../../assets/sign-in.webp';
import { useApiClient } from '../../api/api-context';
import { ERROR_MESSAGES, getErrorMessage } from '../../api/error-messages';
import { useSession, type SessionEndReason } from '../../api/session-provider';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { PhoneField } from '../../components/forms/phone-field';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import type { ScreenProps } from '../../components/routes';
import { ScreenFooter } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { StatusBarScrim } from '../../components/screen/status-bar-scrim';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice, type NoticeProps } from '../../ui/notice';
import { Caption, Heading, Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { sendCode } from './send-code';

const END_REASON_NOTICES: Partial<Record<SessionEndReason, NoticeProps>> = {
  expired: { tone: 'warning', icon: ClockIcon, title: ERROR_MESSAGES.unauthenticated },
  deleted: { tone: 'primary', icon: CircleCheckIcon, title: 'You are signed out, and your data is being deleted.' },
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  const { state } = useSession();
  const notice = state.status === 'signed_out' && state.endReason && END_REASON_NOTICES[state.endReason];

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

  function renderLink(pageName: LegalPageName, label: string): ReactElement {
    return (
      <Caption role="link" style={styles.link} onPress={() => openUrl(apiClient.getLegalPageUrl(pageName))}>
        {label}
      </Caption>
    );
  }

  const footer = (
    <ScreenFooter isPlain>
      <Button label="Send code" onPress={submitAction.runAction} isBusy={submitAction.isRunning} />
      <Caption align="center">
        By continuing you accept the {renderLink('terms', 'Terms')} and {renderLink('privacy', 'Privacy\u00a0notice')}.
      </Caption>
    </ScreenFooter>
  );

  return (
    <FormBody footer={footer} contentStyle={styles.content}>
      <View style={[styles.photo, { minHeight: insets.top + 96 }]}>
        <Image source={signInPhoto} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <StatusBarScrim />
      </View>
      <Column gap="lg" style={styles.panel}>
        <Column gap="sm">
          <Heading variant="display">Find a home that is really{'\u00a0'}vacant</Heading>
          <Text color="textSecondary">
            Verified rentals across Kenya. Reserve with M-{'\u2060'}Pesa and go straight to the door.
          </Text>
        </Column>
        {notice && <Notice {...notice} />}
        <PhoneField
          label="Phone number"
          hint="We'll text you a 6-digit code."
          {...phoneProps}
          error={phoneProps.error ?? sendError}
          onSubmitEditing={() => submitAction.runAction()}
        />
        <Row>
          <TextLink label="I already have a code" onPress={enterExistingCode} />
        </Row>
      </Column>
    </FormBody>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.sm },
    photo: { flexGrow: 1 },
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
