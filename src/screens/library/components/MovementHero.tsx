import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BodyMap } from '../../../components/graphics/BodyMap';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import type { Movement, Muscle } from '../../../domain/movement/movement';
import {
  EQUIPMENT_LABELS,
  LOAD_TYPE_LABELS,
  MUSCLE_GROUP_LABELS,
  MUSCLE_LABELS,
} from '../../../domain/movement/movementLabels';
import { spacing } from '../../../theme';

interface MovementHeroProps {
  movement: Movement;
}

function formatMuscles(muscles: Muscle[]): string {
  return muscles.map(muscle => MUSCLE_LABELS[muscle]).join(', ');
}

export function MovementHero({ movement }: MovementHeroProps): ReactElement {
  const { muscleGroup, primaryMuscles, secondaryMuscles } = movement;
  const categories = [
    muscleGroup && MUSCLE_GROUP_LABELS[muscleGroup],
    EQUIPMENT_LABELS[movement.equipment],
    movement.isCustom && 'Custom',
  ];
  const facts = [
    { label: 'Works', value: formatMuscles(primaryMuscles) },
    { label: 'Also works', value: formatMuscles(secondaryMuscles) },
    { label: 'Logged as', value: LOAD_TYPE_LABELS[movement.loadType] },
  ].filter(({ value }) => value !== '');

  return (
    <Card variant="hero" style={styles.card}>
      <Overline text={categories.filter(Boolean).join(' · ')} />
      <AppText variant="heroTitle">{movement.name}</AppText>
      <View style={styles.body}>
        <View style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} accessible>
              <AppText variant="overline">{label}</AppText>
              <AppText variant="bodyStrong">{value}</AppText>
            </View>
          ))}
        </View>
        <BodyMap primaryMuscles={primaryMuscles} secondaryMuscles={secondaryMuscles} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  facts: { flex: 1, gap: spacing.md },
});
