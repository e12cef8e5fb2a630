import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ListGroup } from '../lists/ListGroup';
import { ListItem } from '../lists/ListItem';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  label: string;
  rowCount?: number;
}

export function SkeletonList({ label, rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <ListGroup>
        {range(rowCount).map(index => (
          <ListItem key={index}>
            <Skeleton width={sizes.tileSmall} height={sizes.tileSmall} />
            <View style={styles.lines}>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={spacing.sm} />
            </View>
          </ListItem>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
