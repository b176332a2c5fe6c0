import type { ReactElement } from 'react';
import { Button } from '../ui/button';
import { useAppNavigation } from './routes';

export function BrowseButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button label="Browse homes" onPress={() => navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true })} />
  );
}
