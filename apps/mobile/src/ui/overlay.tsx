import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the whole window. iOS cannot present a view controller while another is being dismissed, so a Modal there
 * would block the next sheet, the photo picker and the share sheet. Android's Modal handles the back button.
 */
export function Overlay({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<{ label: string; onRequestClose(): void }>): ReactElement {
  const content = <GestureHandlerRootView>{children}</GestureHandlerRootView>;
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
