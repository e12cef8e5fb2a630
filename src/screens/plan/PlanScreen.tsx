import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ListDetailLayout } from '../../components/layout/ListDetailLayout';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Screen } from '../../components/layout/Screen';
import { TabScreen } from '../../components/layout/TabScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { showToast } from '../../components/states/showToast';
import { StateMessage } from '../../components/states/StateMessage';
import { DayList } from './components/DayList';
import { PlanLinks } from './components/PlanLinks';
import { ProgramCard } from './components/ProgramCard';
import { DayEditor } from './dayEditor/DayEditor';
import { ProgramChoices } from './newProgram/ProgramChoices';
import { usePlanScreen } from './usePlanScreen';

export function PlanScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWide, records, draft, discardSheetProps, openDay, clearSelection, leaveDraft } =
    usePlanScreen();
  const openNewProgram = (): void => leaveDraft(() => navigation.navigate('NewProgram'));

  const list = (
    <TabScreen
      overline="Training"
      title="Plan"
      action={<IconButton icon={Plus} label="New program" onPress={openNewProgram} />}
    >
      {records ? (
        <>
          <ProgramCard records={records} onLeave={leaveDraft} />
          <DayList
            records={records}
            selectedDayId={isWide ? draft?.day.id : undefined}
            onOpenDay={openDay}
          />
        </>
      ) : (
        <StateMessage
          variant="hero"
          icon={ClipboardList}
          title="No active program"
          message="Start from a template or build your own, day by day."
          action={isWide ? undefined : { label: 'Choose a program', onPress: openNewProgram }}
        />
      )}
      <PlanLinks onLeave={leaveDraft} />
    </TabScreen>
  );

  const editor = draft && (
    <DayEditor
      key={draft.day.id}
      draft={draft}
      onBack={isWide ? undefined : () => leaveDraft(clearSelection)}
      onSaved={() => showToast({ message: 'Day saved', tone: 'success' })}
      onDeleted={clearSelection}
    />
  );

  const emptyDetail = records ? (
    <Screen>
      <StateMessage
        icon={CalendarPlus}
        title="No days yet"
        message="Add a day to the program, then edit its exercises here."
      />
    </Screen>
  ) : (
    <PushedScreen title="New program">
      <ProgramChoices />
    </PushedScreen>
  );

  return (
    <>
      <ListDetailLayout
        list={list}
        detail={editor ?? emptyDetail}
        narrowPane={draft?.isDirty ? 'detail' : 'list'}
      />
      <DiscardChangesSheet {...discardSheetProps} />
    </>
  );
}
