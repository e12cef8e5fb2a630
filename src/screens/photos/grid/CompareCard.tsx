import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import {
  COMPARISON_SIDES,
  formatInterval,
  type Comparison,
} from '../../../domain/photos/comparison';
import { formatTileDate } from '../../../domain/photos/photoLabels';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { colors, photoSizes, radii, sizes, spacing } from '../../../theme';
import { BodyWeightChange } from '../components/BodyWeightChange';
import { PhotoLabel } from '../components/PhotoLabel';
import { Thumbnail } from '../components/Thumbnail';

interface CompareCardProps {
  comparison: Comparison;
}

export function CompareCard({ comparison }: CompareCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  return (
    <Card variant="hero" isPadded={false} style={styles.card}>
      <View aria-hidden style={styles.photos}>
        {COMPARISON_SIDES.map(side => (
          <View key={side} style={[styles.photo, side === 'after' && styles.divided]}>
            <Thumbnail set={comparison[side]} pose="front" isTorsoCrop />
            <PhotoLabel
              text={formatTileDate(comparison[side].date, today)}
              corner={side === 'before' ? 'bottomLeft' : 'bottomRight'}
            />
          </View>
        ))}
      </View>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Overline text="First to latest" />
          <AppText variant="heroTitle">{formatInterval(comparison)}</AppText>
          <BodyWeightChange {...comparison} />
        </View>
        <Button
          variant="secondary"
          isCompact
          icon={Columns2}
          label="Compare"
          onPress={() => navigation.navigate('Compare')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.rowPadding, padding: spacing.cardGap },
  photos: {
    flex: 1,
    flexDirection: 'row',
    maxWidth: photoSizes.compareCardImageWidth,
    minHeight: photoSizes.compareCardImageHeight,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.cardRaised,
  },
  photo: { flex: 1 },
  divided: { borderLeftWidth: photoSizes.dividerLine, borderColor: colors.textPrimary },
  summary: {
    flex: 1,
    minWidth: photoSizes.compareCardTextWidth,
    maxWidth: sizes.maxMessageWidth,
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { gap: spacing.xxs, paddingTop: spacing.xs },
});
