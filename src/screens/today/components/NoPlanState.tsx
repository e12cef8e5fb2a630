import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { StateMessage } from '../../../components/states/StateMessage';
import type { SessionDigest } from '../../../domain/statistics/sessionDigest';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { colors } from '../../../theme';
import { DoneHero } from './DoneHero';

interface NoPlanStateProps {
  /** Today's latest workout, which takes the hero's position. */
  completedSession: SessionDigest | undefined;
}

export function NoPlanState({ completedSession }: NoPlanStateProps): ReactElement {
  const navigation = useNavigation();
  const { startWorkout } = useStartWorkout();
  const planAction = {
    label: 'Choose a program',
    onPress: (): void => navigation.navigate('Tabs', { screen: 'Plan' }),
  };
  return (
    <>
      {completedSession ? (
        <DoneHero session={completedSession} />
      ) : (
        <StateMessage
          variant="hero"
          icon={ClipboardList}
          title="No plan yet"
          message="Pick a template or build your own, and every lift gets a target with its reason."
          action={planAction}
        />
      )}
      <ListGroup>
        {completedSession && (
          <ListRow icon={ClipboardList} caption="Get a target for every lift" {...planAction} />
        )}
        <ListRow
          icon={Sparkles}
          label="Ask the AI Planner"
          caption="Describe the program you want"
          onPress={() => navigation.navigate('Planner')}
        />
        <ListRow
          icon={Plus}
          iconColor={colors.textChart}
          label="Start an empty workout"
          caption="Add exercises as you go"
          onPress={() => startWorkout({ kind: 'empty' })}
        />
      </ListGroup>
    </>
  );
}
