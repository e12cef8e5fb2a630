import { useNavigation } from '@react-navigation/native';
import truncate from 'es-toolkit/compat/truncate';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { selectInactivePrograms } from '../../../store/plan/planSelectors';
import { colors } from '../../../theme';

interface PlanLinksProps {
  /** Wraps navigation to a screen that can replace the active program. */
  onLeave: (navigate: () => void) => void;
}

const MAX_CAPTION_LENGTH = 56;

export function PlanLinks({ onLeave }: PlanLinksProps): ReactElement {
  const navigation = useNavigation();
  const otherPrograms = useAppSelector(selectInactivePrograms);
  const library = useAppSelector(selectMovementLibrary);
  const movementCount = [...library.values()].filter(movement => !movement.isArchived).length;
  return (
    <>
      <ListGroup variant="dashed">
        <ListRow
          icon={Sparkles}
          label="AI Planner"
          labelColor={colors.action}
          caption="Describe a program, review the draft"
          onPress={() => onLeave(() => navigation.navigate('Planner'))}
        />
      </ListGroup>
      <ListGroup>
        {otherPrograms.length > 0 && (
          <ListRow
            icon={Layers}
            iconColor={colors.textChart}
            label="Other programs"
            caption={truncate(otherPrograms.map(({ name }) => name).join(' · '), {
              length: MAX_CAPTION_LENGTH,
              omission: '…',
            })}
            value={String(otherPrograms.length)}
            onPress={() => onLeave(() => navigation.navigate('Programs'))}
          />
        )}
        <ListRow
          icon={BookOpen}
          iconColor={colors.textChart}
          label="Exercise library"
          caption="Browse, or add your own"
          value={String(movementCount)}
          onPress={() => navigation.navigate('Library')}
        />
      </ListGroup>
    </>
  );
}
