import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type Color } from '../../theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { Card } from '../cards/Card';
import { IconTile } from '../graphics/IconTile';
import { RingBackdrop } from '../graphics/RingBackdrop';
import { AppText } from '../text/AppText';

interface StateMessageProps {
  icon: LucideIcon;
  iconColor?: Color;
  title: string;
  message: string;
  action?: ButtonAction;
  /** `plain` centres itself in the free space. `hero` is a screen's dominant card. */
  variant?: 'plain' | 'hero';
}

/** An empty, error, offline, locked or denied state. */
export function StateMessage({
  icon,
  iconColor,
  title,
  message,
  action,
  variant = 'plain',
}: StateMessageProps): ReactElement {
  const tile = <IconTile icon={icon} color={iconColor} size="large" />;
  const text = (
    <View style={styles.text}>
      <AppText variant={variant === 'hero' ? 'heroTitle' : 'title'} align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );

  if (variant === 'hero') {
    return (
      <Card variant="hero" style={styles.hero}>
        <RingBackdrop>{tile}</RingBackdrop>
        {text}
        {action && <Button {...action} />}
      </Card>
    );
  }
  return (
    <View style={styles.plain}>
      {tile}
      {text}
      {action && <Button variant="secondary" style={styles.plainAction} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxl, paddingTop: spacing.huge },
  plain: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  plainAction: { paddingHorizontal: spacing.xxl },
  text: {
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    alignSelf: 'center',
    gap: spacing.iconGap,
  },
});
