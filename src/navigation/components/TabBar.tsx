import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../components/buttons/AppPressable';
import { Logo } from '../../components/graphics/Logo';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import { AppText } from '../../components/text/AppText';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../../theme';

interface TabBarProps {
  names: string[];
  selectedIndex: number;
  onSelect: (name: string) => void;
}

const TAB_ICONS: Partial<Record<string, LucideIcon>> = {
  Today: Dumbbell,
  Plan: ClipboardList,
  Progress: ChartNoAxesCombined,
  Photos: Camera,
  Food: Utensils,
};

/** The bottom bar on a phone, and the side rail in a wide window. */
export function TabBar({ names, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();

  const tabs = names.map((name, index) => {
    const Icon = TAB_ICONS[name];
    const isSelected = index === selectedIndex;
    const color = isSelected ? colors.action : colors.textTertiary;
    return (
      <AppPressable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={[
          styles.tab,
          isWide ? [styles.railTab, isSelected && styles.selected] : styles.barTab,
        ]}
      >
        {Icon && <Icon size={iconSizes.tab} color={color} />}
        <AppText variant="micro" color={color} maxFontSizeMultiplier={maxFontScales.fixed}>
          {name}
        </AppText>
      </AppPressable>
    );
  });

  if (isWide) {
    const safeArea = { paddingTop: insets.top + spacing.lg, marginLeft: insets.left };
    return (
      <View style={[styles.rail, safeArea]}>
        <Logo size={sizes.thumbnail} />
        <View role="tablist" style={styles.railTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: borderWidths.thin, borderColor: colors.divider },
  rail: {
    width: sizes.sideRail,
    alignItems: 'center',
    gap: spacing.xxl,
    borderRightWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
  railTabs: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
  tab: { minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  barTab: { flex: 1 },
  railTab: {
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
  },
  selected: getTint(colors.action),
});
