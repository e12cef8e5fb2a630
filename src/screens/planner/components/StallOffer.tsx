import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { isStallReset } from '../../../domain/planner/setbacks';
import type { Reason } from '../../../domain/progression/reason';
import { colors } from '../../../theme';

interface StallOfferProps {
  /** The reasons of the targets on screen. */
  reasons: readonly Reason[];
}

/** Offers "Adjust my plan" when one of `reasons` is a stall reset. */
export function StallOffer({ reasons }: StallOfferProps): ReactElement | null {
  const navigation = useNavigation();
  if (!reasons.some(isStallReset)) {
    return null;
  }
  return (
    <ListGroup variant="dashed">
      <ListRow
        label="Adjust my plan"
        labelColor={colors.action}
        caption="A lift has stalled. The planner can suggest a change."
        icon={Sparkles}
        onPress={() => navigation.navigate('Planner', { mode: 'adjust' })}
      />
    </ListGroup>
  );
}
