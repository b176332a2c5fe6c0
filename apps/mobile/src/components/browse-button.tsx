import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { useAppNavigation } from './routes';

export function BrowseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('common.browseHomes')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true })}
    />
  );
}
