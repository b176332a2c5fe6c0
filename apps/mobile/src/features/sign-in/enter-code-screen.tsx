import { CODE_RESEND_INTERVAL_SECONDS, SIGN_IN_CODE_LENGTH } from '@house-hunting/domain/accounts/account-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiClient, useConnectionStore, useIsOffline } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { isOfflineState } from '../../api/connection-store';
import { getErrorMessage } from '../../api/error-messages';
import { useSession } from '../../api/session-provider';
import { useAction } from '../../api/use-action';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Heading, Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { useToast } from '../../ui/toast';
import { useAnnouncement } from '../../ui/use-announcement';
import { CodeInput } from './code-input';
import { Countdown, useDelay } from './countdown';
import { sendCode } from './send-code';

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone, isCodeSent } = route.params;
  const apiClient = useApiClient();
  const device = useDevice();
  const showToast = useToast();
  const connectionStore = useConnectionStore();
  const isOffline = useIsOffline();
  const { startSession } = useSession();
  const [code, setCode] = useState('');
  const [idempotencyKey] = useState(() => device.createUuid());
  const [failure, setFailure] = useState<{ step: 'verify' | 'resend'; error: unknown }>();
  const resendDelay = useDelay(isCodeSent ? CODE_RESEND_INTERVAL_SECONDS : 0);
  const lockout = useDelay(0);

  function handleFailure(step: 'verify' | 'resend', error: unknown): void {
    device.triggerHaptic('error');
    if (hasErrorCode(error, 'sign_in_locked')) lockout.startDelay(error.details.retryAfterSeconds ?? 0);
    else setFailure({ step, error });
  }

  const verifyAction = useAction((enteredCode: string) =>
    apiClient
      .verifyCode({ phone, code: enteredCode, idempotencyKey })
      .then(startSession)
      .catch((error) => handleFailure('verify', error)),
  );

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setFailure(undefined);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) verifyAction.runAction(enteredCode);
  }

  const resendAction = useAction(() =>
    sendCode(apiClient, phone).then(
      () => {
        changeCode('');
        resendDelay.startDelay(CODE_RESEND_INTERVAL_SECONDS);
        navigation.setParams({ isCodeSent: true });
        showToast((t) => t('signIn.code.resent'));
      },
      (error) => handleFailure('resend', error),
    ),
  );

  const isLockedOut = lockout.isRunning;
  const isCodeRejected = hasErrorCode(failure?.error, 'code_incorrect', 'code_expired');
  const isCodeUnchecked = failure?.step === 'verify' && !isCodeRejected;
  const isAwaitingConnection = isCodeUnchecked && isOffline;
  const failureMessage = failure && !isAwaitingConnection ? getErrorMessage(failure.error) : undefined;
  const errorMessage = isLockedOut ? t('errors.codes.sign_in_locked') : failureMessage;
  useAnnouncement(isAwaitingConnection ? t('signIn.code.offline') : errorMessage);

  const handleReconnection = useEffectEvent(() => {
    if (isCodeUnchecked) changeCode(code);
  });
  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        if (isOfflineState(previousState) && !isOfflineState(state)) handleReconnection();
      }),
    [connectionStore],
  );

  function renderNextStep(): ReactElement {
    if (verifyAction.isRunning) return <Text color="textSecondary">{t('signIn.code.checking')}</Text>;
    if (isLockedOut)
      return (
        <Countdown
          key={lockout.deadlineMs}
          formatText={(time) => t('signIn.code.tryAgainIn', { time })}
          deadlineMs={lockout.deadlineMs}
        />
      );
    if (isAwaitingConnection)
      return (
        <Notice
          tone="neutral"
          icon={WifiOffIcon}
          title={t('errors.codes.offline')}
          message={t('signIn.code.offline')}
        />
      );
    if (isCodeUnchecked) return <Button label={t('signIn.code.tryAgain')} onPress={() => changeCode(code)} />;
    if (resendDelay.isRunning)
      return (
        <Countdown
          key={resendDelay.deadlineMs}
          formatText={(time) => t('signIn.code.resendIn', { time })}
          deadlineMs={resendDelay.deadlineMs}
        />
      );
    return (
      <Button
        label={t('signIn.code.resend')}
        variant="secondary"
        onPress={resendAction.runAction}
        isBusy={resendAction.isRunning}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormBody>
        <Column gap="sm">
          <Heading variant="display">{t('signIn.code.title')}</Heading>
          <Row gap="xs" wrap>
            <Text color="textSecondary" style={styles.recipient}>
              {t(isCodeSent ? 'signIn.code.sentTo' : 'signIn.code.useNewest', { phone: formatPhone(phone) })}
            </Text>
            <TextLink label={t('signIn.code.changePhone')} onPress={navigation.goBack} />
          </Row>
        </Column>
        <CodeInput
          code={code}
          isInvalid={isLockedOut || isCodeRejected}
          isEditable={!isLockedOut}
          onChange={changeCode}
        />
        {errorMessage !== undefined && (
          <IconText icon={CircleAlertIcon} color="error">
            <Caption weight="bold" color="error">
              {errorMessage}
            </Caption>
          </IconText>
        )}
        {renderNextStep()}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ recipient: { flexShrink: 1 } });
