import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButton } from '../../components/sign-in-button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFilled>
      <Column gap="md">
        <Column gap="xs">
          <Heading>{t('guest.account.title')}</Heading>
          <Text color="textSecondary">{t('guest.account.message')}</Text>
        </Column>
        <SignInButton />
      </Column>
    </Card>
  );
}
