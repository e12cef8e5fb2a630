import type { ReactElement } from 'react';
import { Skeleton } from '../../../components/states/Skeleton';
import { SkeletonGroup } from '../../../components/states/SkeletonGroup';
import { radii, sizes } from '../../../theme';

interface ChartSkeletonProps {
  label: string;
}

/** The shape of a stat strip above a chart card. */
export function ChartSkeleton({ label }: ChartSkeletonProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <Skeleton height={sizes.tileLarge} radius={radii.card} />
      <Skeleton height={sizes.chartLarge + sizes.chartMedium} radius={radii.card} />
    </SkeletonGroup>
  );
}
