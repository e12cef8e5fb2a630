import { StackActions, useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { PROGRAM_TEMPLATES } from '../../../data/templates/programTemplates';
import type { ProgramOutline } from '../../../domain/program/programOutline';
import { buildTemplateOutline } from '../../../domain/program/programTemplate';
import { nameSchema } from '../../../domain/program/programValidation';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { selectActiveProgram, selectPreferences } from '../../../store/log/logSelectors';
import { createProgram } from '../../../store/plan/programThunks';
import { colors } from '../../../theme';
import { ProgramSummaryCard } from '../components/ProgramSummaryCard';
import { TextEntrySheet } from '../components/TextEntrySheet';
import { useReturnToPlan } from '../useReturnToPlan';
import { TemplateSheet } from './TemplateSheet';

export function ProgramChoices(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const returnToPlan = useReturnToPlan();
  const preferences = useAppSelector(selectPreferences);
  const hasActiveProgram = useAppSelector(selectActiveProgram) !== undefined;
  const blankSheet = useSheet();
  const templateSheet = useSheet<ProgramOutline>();

  async function saveOutline(outline: ProgramOutline, active: boolean): Promise<void> {
    const programId = await dispatch(createProgram(outline, { source: 'manual', active }));
    if (active) {
      returnToPlan();
    } else {
      navigation.dispatch(StackActions.replace('Program', { programId }));
    }
  }

  return (
    <>
      <ListGroup variant="dashed">
        <ListRow
          icon={PencilLine}
          label="Blank program"
          labelColor={colors.action}
          caption="Build it day by day"
          onPress={blankSheet.open}
        />
      </ListGroup>
      <SectionHeader title="Templates" caption="Change anything afterwards" />
      {PROGRAM_TEMPLATES.map(template => {
        const outline = buildTemplateOutline(template, preferences);
        return (
          <ProgramSummaryCard
            key={template.id}
            description={template.description}
            onPress={() => templateSheet.open(outline)}
            {...outline}
          />
        );
      })}
      <TextEntrySheet
        key={blankSheet.key}
        title="Blank program"
        label="Program name"
        placeholder="Winter strength block"
        submitLabel="Create program"
        schema={nameSchema}
        onSubmit={name => saveOutline({ name, days: [] }, !hasActiveProgram)}
        {...blankSheet.props}
      />
      {templateSheet.value && (
        <TemplateSheet
          key={templateSheet.key}
          outline={templateSheet.value}
          hasActiveProgram={hasActiveProgram}
          onSave={saveOutline}
          {...templateSheet.props}
        />
      )}
    </>
  );
}
