import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { TabScrollProps } from '../../../components/layout/TabScreen';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { foodSizes, spacing } from '../../../theme';
import { GroupedList, type RowGroup } from '../components/GroupedList';

interface DayLayoutProps {
  overview: ReactElement;
  groups: RowGroup[];
  tools: ReactElement | undefined;
  scrollProps: TabScrollProps;
}

/** One list on a phone. In a wide window, the meals scroll beside the overview and the tools. */
export function DayLayout({ overview, groups, tools, scrollProps }: DayLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  if (!isWide) {
    return (
      <GroupedList
        groups={groups}
        ListHeaderComponent={overview}
        ListFooterComponent={tools}
        ListFooterComponentStyle={styles.footer}
        {...scrollProps}
      />
    );
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.column, styles.overviewColumn]}>
        <ScrollBody contentContainerStyle={styles.overviewContent}>
          {overview}
          {tools}
        </ScrollBody>
      </View>
      <View style={styles.column}>
        <GroupedList groups={groups} contentContainerStyle={scrollProps.contentContainerStyle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  overviewColumn: { minWidth: foodSizes.overviewMinWidth },
  overviewContent: { paddingRight: spacing.none },
  footer: { paddingTop: spacing.sectionGap },
});
