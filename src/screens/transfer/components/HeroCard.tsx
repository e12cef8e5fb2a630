import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { colors, spacing } from '../../../theme';

interface HeroCardProps {
  icon: LucideIcon;
  overline: string;
  title: string;
  message: string;
}

export function HeroCard({ icon, overline, title, message }: HeroCardProps): ReactElement {
  return (
    <Card variant="hero" style={styles.card}>
      <Overline icon={icon} text={overline} />
      <AppText variant="heroTitle">{title}</AppText>
      <AppText color={colors.textData}>{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.iconGap },
});
