import { updateAccountSchema } from '@house-hunting/domain/accounts/account-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useCurrentUser } from '../../api/shared-queries';
import { useReloadQueries } from '../../api/use-api-query';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader, TabHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

export function EditNameScreen({ navigation, route }: ScreenProps<'EditName'>): ReactElement {
  const { t } = useTranslation();
  const { isFirstSignIn } = route.params;
  const apiClient = useApiClient();
  const user = useCurrentUser();
  const reloadQueries = useReloadQueries();
  const closeScreen = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));

  const { getTextProps, submitAction } = useSchemaForm(
    updateAccountSchema,
    { displayName: user.displayName },
    async (input) => {
      await apiClient.updateAccount(input);
      await reloadQueries('account');
      closeScreen();
    },
  );

  const footer = (
    <ScreenFooter isPlain>
      <ActionStatus error={submitAction.error} />
      <ActionButton label={isFirstSignIn ? t('account.name.continue') : t('common.save')} action={submitAction} />
      {isFirstSignIn && <Button label={t('account.name.skip')} variant="plain" onPress={closeScreen} />}
    </ScreenFooter>
  );

  return (
    <Screen>
      {isFirstSignIn ? (
        <TabHeader title={t('account.name.firstTitle')} />
      ) : (
        <ScreenHeader title={t('account.name.title')} />
      )}
      <FormBody footer={footer}>
        <Text color="textSecondary">{t('account.name.purpose')}</Text>
        <TextField
          label={t('account.name.label')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          {...getTextProps('displayName')}
          onSubmitEditing={() => submitAction.runAction()}
        />
      </FormBody>
    </Screen>
  );
}
