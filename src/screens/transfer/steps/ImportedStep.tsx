import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { ProgramOutlinePreview } from '../../../components/program/ProgramOutlinePreview';
import { Banner } from '../../../components/states/Banner';
import { SkeletonList } from '../../../components/states/SkeletonList';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { ImportReview } from '../../../domain/import/importReview';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useSheet } from '../../../hooks/useSheet';
import type { ImportReceipt } from '../../../storage/transfer/importRepository';
import { formatCount } from '../../../utils/formatNumber';
import { FirstTarget } from '../components/FirstTarget';
import { HeroCard } from '../components/HeroCard';
import { ImportStats } from '../components/ImportStats';
import { StepFooter } from '../components/StepFooter';
import { UndoImportSheet } from '../components/UndoImportSheet';
import { formatDateSpan } from '../formatDateSpan';
import { useHistoryPlan } from '../useHistoryPlan';

interface ImportedStepProps {
  review: ImportReview;
  receipt: ImportReceipt;
  onUndone: () => void;
}

export function ImportedStep({ review, receipt, onUndone }: ImportedStepProps): ReactElement {
  const navigation = useNavigation();
  const date = useCurrentDate();
  const undoSheet = useSheet();
  const { outline, context, ...plan } = useHistoryPlan(review.unit);

  const footer = outline ? (
    <>
      <StepFooter
        errorMessage={plan.errorMessage}
        label="Use this plan"
        isBusy={plan.isSaving}
        onPress={() => plan.acceptOutline(outline)}
      />
      <Button
        variant="tertiary"
        isCompact
        label="Keep only the history"
        onPress={navigation.goBack}
      />
    </>
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );

  return (
    <PushedScreen
      title="Import"
      onBack={navigation.goBack}
      action={<Button variant="tertiary" isCompact label="Undo" onPress={() => undoSheet.open()} />}
      footer={!plan.isLoading && footer}
    >
      <HeroCard
        icon={CircleCheck}
        overline={`Imported from ${review.source}`}
        title="Your history is in"
        message={formatDateSpan(review.newWorkouts)}
      />
      <ImportStats review={review} />
      {plan.isLoading && <SkeletonList label="Building a plan" />}
      {outline && (
        <>
          <SectionHeader
            title="A plan from your routine"
            caption={`${formatCount(outline.days.length, 'day')} a week`}
          />
          {plan.activeProgramName ? (
            <Banner
              message={`This would take over from “${plan.activeProgramName}”, which stays in your programs.`}
            />
          ) : null}
          <ProgramOutlinePreview
            outline={outline}
            library={context.movements}
            renderExerciseDetail={exercise => (
              <FirstTarget exercise={exercise} context={context} date={date} />
            )}
          />
        </>
      )}
      <UndoImportSheet
        key={undoSheet.key}
        receipt={receipt}
        onUndone={onUndone}
        {...undoSheet.props}
      />
    </PushedScreen>
  );
}
