import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction } from '../../api/use-action';
import { useColors } from '../../ui/theme';

export function usePullToRefresh(reloadData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { runAction, isRunning } = useAction(reloadData);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.background}
    />
  );
}
