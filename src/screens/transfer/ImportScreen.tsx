import type { ReactElement } from 'react';
import { ImportedStep } from './steps/ImportedStep';
import { ProgressStep } from './steps/ProgressStep';
import { QuestionStep } from './steps/QuestionStep';
import { RestoredStep } from './steps/RestoredStep';
import { RestoreStep } from './steps/RestoreStep';
import { ReviewStep } from './steps/ReviewStep';
import { StartStep } from './steps/StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactElement {
  const { step, progress, errorMessage, ...flow } = useImportFlow();
  const stepProps = { errorMessage, onBack: flow.resetFlow };

  if (progress) {
    return <ProgressStep {...progress} />;
  }
  switch (step.status) {
    case 'start':
      return <StartStep errorMessage={errorMessage} onChooseFile={flow.chooseFile} />;
    case 'refused':
      return (
        <StartStep errorMessage={errorMessage ?? step.message} onChooseFile={flow.chooseFile} />
      );
    case 'ambiguous':
      return (
        <QuestionStep
          {...stepProps}
          question={step}
          onAnswer={answer => flow.reviewAgain(step.file, { ...step.options, ...answer })}
        />
      );
    case 'review':
      return (
        <ReviewStep
          {...stepProps}
          fileName={step.file.name}
          review={step.review}
          onChange={flow.editReview}
          onConfirm={() => flow.confirmImport(step.review)}
        />
      );
    case 'backup':
      return (
        <RestoreStep
          {...stepProps}
          backup={step.backup}
          onConfirm={() => flow.confirmRestore(step.backup)}
        />
      );
    case 'imported':
      return <ImportedStep review={step.review} receipt={step.receipt} onUndone={flow.resetFlow} />;
    case 'restored':
      return <RestoredStep restoredCount={step.restoredCount} />;
  }
}
