import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../components/queries/error-state';
import { Screen } from '../components/screen/screen';
import { ScreenBody } from '../components/screen/screen-body';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </ScreenBody>
    </Screen>
  );
}
