import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/button';
import { useAppNavigation } from './routes';

export function SignInButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('guest.signIn')}
      variant={variant}
      onPress={() => navigation.navigate('SignIn', { reason: 'account' })}
    />
  );
}
