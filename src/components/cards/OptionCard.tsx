import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { CheckDisc } from '../graphics/CheckDisc';
import { IconTile } from '../graphics/IconTile';
import { AppText } from '../text/AppText';
import { Card } from './Card';

interface OptionCardProps {
  title: string;
  caption?: string;
  /** A short fact under the caption, such as `8–12 reps`. */
  detail?: string;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  caption,
  detail,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const accentColor = isSelected ? colors.action : colors.textData;
  return (
    <Card
      variant={isSelected ? 'hero' : 'plain'}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <IconTile icon={icon} color={accentColor} size="medium" />}
      <View style={styles.text}>
        <AppText variant="exerciseName">{title}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
        {detail ? (
          <AppText variant="footnoteStrong" color={accentColor}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <CheckDisc isChecked={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
  },
  selected: { borderColor: colors.action },
  text: { flex: 1, gap: spacing.xxs },
});
