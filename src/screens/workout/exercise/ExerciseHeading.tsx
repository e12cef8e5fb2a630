import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SupersetTag } from '../../../components/chips/SupersetTag';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { AppText } from '../../../components/text/AppText';
import type { Movement } from '../../../domain/movement/movement';
import { spacing } from '../../../theme';

interface ExerciseHeadingProps {
  name: string;
  movement: Movement | undefined;
  variant: 'title' | 'exerciseName';
  caption: string;
  letter?: 'A' | 'B';
  trailing: ReactNode;
}

const MAX_TITLE_LENGTH = 40;

export function ExerciseHeading({
  name,
  movement,
  variant,
  caption,
  letter,
  trailing,
}: ExerciseHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.content}>
        <MuscleStripe muscleGroup={movement?.muscleGroup ?? null} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText
              variant={name.length > MAX_TITLE_LENGTH ? 'exerciseName' : variant}
              style={styles.name}
            >
              {name}
            </AppText>
            {letter && <SupersetTag letter={letter} isActive={variant === 'title'} />}
          </View>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
