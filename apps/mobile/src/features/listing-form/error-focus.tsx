import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { SPACING } from '../../ui/tokens';

/** Each failed validation makes a new object, so that the same field can be focused again. */
export interface FocusRequest {
  fieldName: string;
}

interface ErrorFocus {
  request: FocusRequest | undefined;
  scrollToView(view: ViewInstance): void;
}

const ErrorFocusContext = createContext<ErrorFocus | undefined>(undefined);

interface ErrorFocusAreaProps {
  request: FocusRequest | undefined;
  onScrollTo(offsetY: number): void;
}

/** The only child of the form's scroll view. */
export function ErrorFocusArea({
  request,
  onScrollTo,
  children,
}: PropsWithChildren<ErrorFocusAreaProps>): ReactElement {
  const [contentView, setContentView] = useState<ViewInstance | null>(null);
  const errorFocus: ErrorFocus | undefined = contentView
    ? { request, scrollToView: (view) => view.measureLayout(contentView, (_, offsetY) => onScrollTo(offsetY)) }
    : undefined;
  return (
    <View ref={setContentView} collapsable={false} style={styles.content}>
      <ErrorFocusContext value={errorFocus}>{children}</ErrorFocusContext>
    </View>
  );
}

interface ErrorAnchorProps {
  fieldName: string;
  onFocus?(): void;
}

/** Scrolls into view when its field is the first invalid one. */
export function ErrorAnchor({ fieldName, onFocus, children }: PropsWithChildren<ErrorAnchorProps>): ReactElement {
  const viewRef = useRef<ViewInstance>(null);
  const errorFocus = use(ErrorFocusContext);
  const ownRequest = errorFocus?.request?.fieldName === fieldName ? errorFocus.request : undefined;

  const focusField = useEffectEvent(() => {
    onFocus?.();
    if (viewRef.current) errorFocus?.scrollToView(viewRef.current);
  });
  useEffect(() => {
    if (ownRequest) focusField();
  }, [ownRequest]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
