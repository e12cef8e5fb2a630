import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { correctLift, correctMarker, type ImportReview } from '../../../domain/import/importReview';
import type { LiftMatch } from '../../../domain/import/matchLifts';
import { useSheet } from '../../../hooks/useSheet';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { formatCount } from '../../../utils/formatNumber';
import { LiftList } from '../components/LiftList';
import { LiftMatchSheet } from '../components/LiftMatchSheet';
import { MarkerKindSheet } from '../components/MarkerKindSheet';
import { ReviewHeader } from '../components/ReviewHeader';
import { SkippedRowsSheet } from '../components/SkippedRowsSheet';
import { StepFooter } from '../components/StepFooter';

interface ReviewStepProps {
  fileName: string;
  review: ImportReview;
  errorMessage: string | null;
  onChange: (review: ImportReview) => void;
  onConfirm: () => void;
  onBack: () => void;
}

export function ReviewStep({
  fileName,
  review,
  errorMessage,
  onChange,
  onConfirm,
  onBack,
}: ReviewStepProps): ReactElement {
  const navigation = useNavigation();
  const guard = useUnsavedChangesGuard(review.hasCorrections);
  const matchSheet = useSheet<LiftMatch>();
  const skippedRowsSheet = useSheet();
  const markerSheet = useSheet<string>();
  const marker = markerSheet.value;
  const workoutCount = review.newWorkouts.length;
  const action =
    workoutCount > 0
      ? { label: `Import ${formatCount(workoutCount, 'workout')}`, onPress: onConfirm }
      : { label: 'Done', onPress: navigation.goBack };

  return (
    <PushedScreen
      title="Check your import"
      onBack={() => guard.confirmDiscard(onBack)}
      isScrollable={false}
      footer={<StepFooter errorMessage={errorMessage} {...action} />}
    >
      <LiftList
        lifts={review.lifts}
        header={
          <ReviewHeader
            fileName={fileName}
            review={review}
            onShowSkippedRows={() => skippedRowsSheet.open()}
            onPressMarker={markerSheet.open}
          />
        }
        onPressLift={matchSheet.open}
      />
      <SkippedRowsSheet rows={review.skippedRows} {...skippedRowsSheet.props} />
      {matchSheet.value && (
        <LiftMatchSheet
          key={matchSheet.key}
          lift={matchSheet.value}
          onChange={lift => onChange(correctLift(review, lift))}
          {...matchSheet.props}
        />
      )}
      {marker !== undefined && (
        <MarkerKindSheet
          marker={marker}
          onChange={kind => onChange(correctMarker(review, marker, kind))}
          {...markerSheet.props}
        />
      )}
      <DiscardChangesSheet {...guard.sheetProps} />
    </PushedScreen>
  );
}
