import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii } from '../../theme';
import { SeparatorContext } from './SeparatorContext';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a list group's card, for virtualised lists. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      <SeparatorContext value={!isFirst}>{children}</SeparatorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: borderWidths.thin,
    borderRightWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: borderWidths.thin,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
