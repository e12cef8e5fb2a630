import type { ReactElement } from 'react';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRows } from './SkeletonRows';

interface SkeletonListProps {
  label: string;
  rowCount?: number;
}

export function SkeletonList({ label, rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  );
}
