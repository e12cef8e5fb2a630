import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ListGroup } from '../lists/ListGroup';
import { ListItem } from '../lists/ListItem';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  rowCount: number;
  hasIcons?: boolean;
}

/** The shape of a `ListGroup`, for use inside a `SkeletonGroup`. */
export function SkeletonRows({ rowCount, hasIcons = true }: SkeletonRowsProps): ReactElement {
  return (
    <ListGroup>
      {range(rowCount).map(index => (
        <ListItem key={index}>
          {hasIcons && <Skeleton width={sizes.tileSmall} height={sizes.tileSmall} />}
          <View style={styles.lines}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={spacing.sm} />
          </View>
        </ListItem>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
