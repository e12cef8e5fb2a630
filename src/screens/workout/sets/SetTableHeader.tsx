import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import type { LoadType } from '../../../domain/movement/movement';
import { maxFontScales, spacing } from '../../../theme';
import { columnStyles } from './columnStyles';

interface SetTableHeaderProps {
  loadType: LoadType;
}

function UnmemoizedSetTableHeader({ loadType }: SetTableHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const columns = [
    { title: 'Set', style: columnStyles.status },
    { title: 'Last', style: columnStyles.last },
    { title: loadType === 'assisted' ? 'Assist' : 'Weight', style: columnStyles.weight },
    { title: loadType === 'timed' ? 'Time' : 'Reps', style: columnStyles.amount },
    { title: 'RPE', style: [columnStyles.effort, styles.centered] },
  ];
  return (
    <View aria-hidden style={[columnStyles.row, styles.header]}>
      {columns.map(({ title, style }) => (
        <AppText
          key={title}
          variant="overline"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={[style, isNarrow && styles.condensed]}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

export const SetTableHeader = memo(UnmemoizedSetTableHeader);

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.xxs, paddingVertical: spacing.iconGap },
  centered: { textAlign: 'center' },
  condensed: { letterSpacing: 0 },
});
