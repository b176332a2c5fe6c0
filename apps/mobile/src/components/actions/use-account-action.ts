import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { useIsGuest } from '../../api/viewer-context';
import type { AccountActionName, PendingActionParams, StackRoutes } from '../routes';

type OriginRoutes = Pick<StackRoutes, 'SignIn'> & {
  Origin: (PendingActionParams & { listingId?: string }) | undefined;
};

/**
 * Returns the handler of an action that needs an account. For a guest it opens Sign-in, and calls `resumeAction` when
 * she returns to this screen signed in.
 */
export function useAccountAction(
  actionName: AccountActionName,
  performAction: () => void,
  resumeAction = performAction,
): () => void {
  const isGuest = useIsGuest();
  const navigation = useNavigation<NativeStackNavigationProp<OriginRoutes, 'Origin'>>();
  const { params } = useRoute<RouteProp<OriginRoutes, 'Origin'>>();
  const isPending = params?.pendingAction === actionName;

  const handleReturn = useEffectEvent(() => {
    navigation.setParams({ pendingAction: undefined });
    if (!isGuest) resumeAction();
  });
  useEffect(() => {
    if (!isPending) return undefined;
    if (navigation.isFocused()) return handleReturn();
    return navigation.addListener('focus', () => handleReturn());
  }, [isPending, navigation]);

  function requestSignIn(): void {
    navigation.setParams({ pendingAction: actionName });
    navigation.navigate('SignIn', { reason: actionName, listingId: params?.listingId });
  }

  return isGuest ? requestSignIn : performAction;
}
