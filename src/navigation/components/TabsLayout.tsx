import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import { ResumeBar } from '../../screens/workout/components/ResumeBar';

interface TabsLayoutProps {
  tabBar: ReactNode;
  children: ReactNode;
}

export function TabsLayout({ tabBar, children }: TabsLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      {isWide && tabBar}
      <View style={styles.column}>
        {children}
        <ResumeBar />
        {!isWide && tabBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
