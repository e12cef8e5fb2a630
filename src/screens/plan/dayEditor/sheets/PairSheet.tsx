import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactElement } from 'react';
import { Tag } from '../../../../components/chips/Tag';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { Sheet } from '../../../../components/sheets/Sheet';
import { StateMessage } from '../../../../components/states/StateMessage';
import { areAntagonists, rankPairCandidates } from '../../../../domain/movement/relatedMovements';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import { pairExercises } from '../../../../domain/program/editing/dayEdits';
import { colors } from '../../../../theme';
import { MovementRow } from '../../../library/components/MovementRow';
import type { DraftSheetProps } from './DraftSheetProps';

interface PairSheetProps extends DraftSheetProps {
  /** Exercise A. Without it, the sheet asks for A first. */
  entry?: DayEntry;
}

export function PairSheet({ draft, entry, ...sheetProps }: PairSheetProps): ReactElement {
  const [first, setFirst] = useState(entry);
  const singles = draft.groups.filter(group => group.length === 1).flat();
  const others = singles.filter(({ exercise }) => exercise.id !== first?.exercise.id);
  const candidates = first ? rankPairCandidates(first.movement, others) : others;

  function selectEntry(selected: DayEntry): void {
    if (first) {
      draft.applyDayEdit(day => pairExercises(day, first.exercise.id, selected.exercise.id));
      sheetProps.onClose();
    } else {
      setFirst(selected);
    }
  }

  return (
    <Sheet
      title={first ? `Pair ${first.movement.name} with` : 'Pair two exercises'}
      caption={first ? 'Alternate their sets, then rest.' : 'Choose the one that goes first.'}
      {...sheetProps}
    >
      {singles.length < 2 ? (
        <StateMessage
          icon={Link2}
          iconColor={colors.superset}
          title="Nothing to pair"
          message="A superset needs two exercises from this day that aren’t paired yet."
        />
      ) : (
        <ListGroup variant="raised">
          {candidates.map(candidate => (
            <MovementRow
              key={candidate.exercise.id}
              movement={candidate.movement}
              hasChevron={!first}
              trailing={
                first &&
                areAntagonists(first.movement, candidate.movement) && (
                  <Tag text="Antagonist" color={colors.superset} />
                )
              }
              onPress={() => selectEntry(candidate)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
