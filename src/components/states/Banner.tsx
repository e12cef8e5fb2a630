import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, getTint, iconSizes, radii, spacing } from '../../theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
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
  // A narrow row has no room for the text beside two buttons.
  const isStacked = useIsNarrowLayout() && onDismiss !== undefined;
  const actionButton = action && (
    <Button
      isCompact
      variant={isStacked ? 'secondary' : 'tertiary'}
      color={color}
      style={isStacked ? styles.stackedAction : styles.inlineAction}
      {...action}
    />
  );
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View style={[styles.banner, getTint(color)]}>
      <View style={styles.row}>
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
        {!isStacked && actionButton}
        {onDismiss && <IconButton variant="plain" icon={X} label="Dismiss" onPress={onDismiss} />}
      </View>
      {isStacked && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card, borderWidth: borderWidths.thin },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.rowPadding },
  text: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
  },
  trailingText: { paddingRight: spacing.rowPadding },
  inlineAction: { maxWidth: '40%', paddingLeft: spacing.xs },
  stackedAction: { marginHorizontal: spacing.rowPadding, marginBottom: spacing.md },
});
