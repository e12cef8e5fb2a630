import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Logo } from '../../../components/graphics/Logo';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { colors, iconSizes, sizes, spacing } from '../../../theme';

interface ProBenefitsProps {
  variant: 'hero' | 'plain';
}

const BENEFITS = [
  {
    icon: Sparkles,
    title: 'Any program you ask for',
    caption: 'Fits your days and equipment',
  },
  {
    icon: RefreshCw,
    title: 'Adapts as you train',
    caption: 'Starts from your latest lifts',
  },
  { icon: KeyRound, title: 'No key needed', caption: 'No setup, still no account' },
];

export function ProBenefits({ variant }: ProBenefitsProps): ReactElement {
  return (
    <Card variant={variant} style={styles.card}>
      <View style={styles.row}>
        <Logo />
        <View style={styles.text}>
          <Overline text="What Pro adds" />
          <AppText variant="title">Hosted AI planning</AppText>
        </View>
      </View>
      <Divider />
      {BENEFITS.map(({ icon: Icon, title, caption }) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.icon}>
            <Icon size={iconSizes.button} color={colors.action} />
          </View>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.rowPadding },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: sizes.tileMedium, alignItems: 'center' },
  text: { flex: 1 },
});
