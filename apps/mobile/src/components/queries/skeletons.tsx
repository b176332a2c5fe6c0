import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4];

function TextLinesSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="45%" height={14} />
    </Column>
  );
}

export function CardListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.slice(0, 2).map((index) => (
        <Column key={index} gap="md">
          <SkeletonBlock height={220} />
          <TextLinesSkeleton />
        </Column>
      ))}
    </Skeleton>
  );
}

export function RowListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.map((index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={72} height={72} />
          <Column fill>
            <TextLinesSkeleton />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={88} />
      <TextLinesSkeleton />
      <SkeletonBlock height={160} />
    </Skeleton>
  );
}
