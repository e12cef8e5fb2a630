import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { SetKind, SetLog } from '../../../domain/session/session';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  maxFontScales,
  radii,
  sizes,
  type Color,
} from '../../../theme';

interface SetDiscProps {
  set: SetLog;
  setNumber: number;
  isNext: boolean;
}

const KIND_LETTERS: Partial<Record<SetKind, string>> = { warmup: 'W', drop: 'D' };

function getAppearance({ set, isNext }: SetDiscProps): { surface: ViewStyle; color: Color } {
  if (set.kind === 'warmup' && !isNext) {
    return { surface: getTint(colors.warmup), color: colors.warmup };
  }
  if (set.done || isNext) {
    const fill = set.done ? colors.action : colors.textPrimary;
    return { surface: { backgroundColor: fill, borderColor: fill }, color: colors.textOnAction };
  }
  return { surface: { borderColor: colors.controlBorder }, color: colors.textSecondary };
}

export function SetDisc(props: SetDiscProps): ReactElement {
  const { set, setNumber } = props;
  const { surface, color } = getAppearance(props);
  return (
    <View style={[styles.disc, surface]}>
      {set.done ? (
        <Check size={iconSizes.row} color={color} />
      ) : (
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={maxFontScales.fixed}>
          {KIND_LETTERS[set.kind] ?? setNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.statusDisc,
    height: sizes.statusDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
  },
});
