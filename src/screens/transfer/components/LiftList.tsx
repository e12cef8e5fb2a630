import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { LiftMatch } from '../../../domain/import/matchLifts';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface LiftListProps {
  lifts: LiftMatch[];
  header: ReactElement;
  onPressLift: (lift: LiftMatch) => void;
}

interface LiftItem {
  lift: LiftMatch;
  /** Set on the first row of a section. */
  sectionTitle: string | null;
  isLast: boolean;
}

function listSectionItems(lifts: LiftMatch[], title: string): LiftItem[] {
  return lifts.map((lift, index) => ({
    lift,
    sectionTitle: index === 0 ? `${title} · ${lifts.length}` : null,
    isLast: index === lifts.length - 1,
  }));
}

export function LiftList({ lifts, header, onPressLift }: LiftListProps): ReactElement {
  const library = useAppSelector(selectMovementLibrary);
  const [newLifts, matchedLifts] = partition(lifts, lift => lift.movementId === null);

  function renderItem({ lift, sectionTitle, isLast }: LiftItem): ReactElement {
    const movement = library.get(lift.movementId ?? '');
    return (
      <>
        {sectionTitle ? (
          <SectionHeader
            title={sectionTitle}
            caption="Tap to change"
            style={styles.sectionHeader}
          />
        ) : null}
        <ListGroupCell isFirst={sectionTitle !== null} isLast={isLast}>
          <ListRow
            leading={<MuscleStripe muscleGroup={(movement ?? lift.definition).muscleGroup} />}
            label={lift.name}
            caption={movement ? `Imports as ${movement.name}` : 'Imports as a new exercise'}
            value={formatCount(lift.setCount, lift.isTimed ? 'timed set' : 'set')}
            onPress={() => onPressLift(lift)}
          />
        </ListGroupCell>
      </>
    );
  }

  return (
    <FlashList
      data={[...listSectionItems(newLifts, 'New'), ...listSectionItems(matchedLifts, 'Matched')]}
      keyExtractor={item => item.lift.liftKey}
      renderItem={({ item }) => renderItem(item)}
      // A corrected row moves to the other section, and the list must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  sectionHeader: { marginVertical: spacing.cardGap },
});
