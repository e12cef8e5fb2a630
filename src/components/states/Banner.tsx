import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, getTint, iconSizes, radii, spacing } from '../../theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { useAnnouncement } from '../text/useAnnouncement';
import { NOTICE_APPEARANCES, type NoticeTone } from './noticeAppearances';

interface BannerProps {
  title?: string;
  message: string;
  tone?: NoticeTone;
  /** Replaces the icon of `tone`. */
  icon?: LucideIcon;
  action?: ButtonAction;
  /** Whether screen readers read `message` when it appears. Defaults to true for errors. */
  isAnnounced?: boolean;
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  isAnnounced = tone === 'error',
  onDismiss,
}: BannerProps): ReactElement {
  const { color, icon: toneIcon } = NOTICE_APPEARANCES[tone];
  const Icon = icon ?? toneIcon;
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View style={[styles.banner, getTint(color)]}>
      <Icon size={iconSizes.row} color={color} />
      <View
        accessible
        role={isAnnounced ? 'alert' : undefined}
        aria-live={isAnnounced ? 'polite' : 'off'}
        style={[styles.text, !action && !onDismiss && styles.trailingText]}
      >
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant="caption" color={title ? colors.textData : colors.textPrimary}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button isCompact variant="tertiary" color={color} style={styles.action} {...action} />
      )}
      {onDismiss && <IconButton variant="plain" icon={X} label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.rowPadding,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
  },
  text: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
  },
  trailingText: { paddingRight: spacing.rowPadding },
  action: { maxWidth: '40%', paddingLeft: spacing.xs },
});
