import type { ReactElement } from 'react';
import type { ApiQuery } from '../../api/use-api-query';
import { Screen, ScreenHeader } from '../screen/screen';
import { ScreenBody } from '../screen/screen-body';
import { QueryFallback } from './error-state';
import { DetailSkeleton } from './skeletons';

/** A pushed screen whose query has no data yet. */
export function QueryFallbackScreen({ title, query }: { title?: string; query: ApiQuery<unknown> }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScreenBody>
    </Screen>
  );
}
