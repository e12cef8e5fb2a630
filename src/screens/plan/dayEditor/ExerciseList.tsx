import type { ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { DayEntry } from '../../../domain/program/dayEntries';
import { reorderExercises } from '../../../domain/program/editing/dayEdits';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { sizes, spacing } from '../../../theme';
import { ExerciseGroupItem } from './ExerciseGroupItem';
import { ExerciseFormSheet } from './sheets/ExerciseFormSheet';
import { ExerciseMenu } from './sheets/ExerciseMenu';
import type { DayDraft } from './useDayDraft';

interface ExerciseListProps {
  draft: DayDraft;
  /** Scrolled while an exercise is dragged near its edge. */
  scrollRef: AnimatedRef<ScrollViewInstance>;
}

const DRAGGED_ITEM_SCALE = 1.02;

function listGroupIds(group: DayEntry[]): string[] {
  return group.map(({ exercise }) => exercise.id);
}

export function ExerciseList({ draft, scrollRef }: ExerciseListProps): ReactElement {
  const { haptics } = useServices();
  const formSheet = useSheet<DayEntry>();
  const menuSheet = useSheet<DayEntry>();

  return (
    <>
      {draft.groups.length > 0 && (
        <Sortable.Grid
          customHandle
          data={draft.groups}
          keyExtractor={group => listGroupIds(group).join()}
          renderItem={({ item }) => (
            <ExerciseGroupItem
              draft={draft}
              group={item}
              onEdit={formSheet.open}
              onOpenMenu={menuSheet.open}
            />
          )}
          rowGap={spacing.cardGap}
          overDrag="vertical"
          dragActivationDelay={0}
          // Activation takes a frame, in which a fast drag exceeds the default offset of 5.
          dragActivationFailOffset={sizes.touchTarget}
          enableActiveItemSnap={false}
          activeItemScale={DRAGGED_ITEM_SCALE}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.play('light')}
          onDragEnd={({ data }) =>
            draft.applyDayEdit(day => reorderExercises(day, data.flatMap(listGroupIds)))
          }
        />
      )}
      {menuSheet.value && (
        <ExerciseMenu
          draft={draft}
          entry={menuSheet.value}
          onEdit={formSheet.open}
          {...menuSheet.props}
        />
      )}
      {formSheet.value && (
        <ExerciseFormSheet
          key={formSheet.key}
          draft={draft}
          entry={formSheet.value}
          {...formSheet.props}
        />
      )}
    </>
  );
}
