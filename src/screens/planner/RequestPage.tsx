import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Banner } from '../../components/states/Banner';
import { SkeletonList } from '../../components/states/SkeletonList';
import { colors } from '../../theme';
import { ContextPreview } from './components/ContextPreview';
import { ProviderChoice } from './components/ProviderChoice';
import { RequestField } from './components/RequestField';
import { RequestFooter } from './components/RequestFooter';
import { usePlanRequest } from './usePlanRequest';

interface RequestPageProps {
  isAdjustment: boolean;
}

export function RequestPage({ isAdjustment }: RequestPageProps): ReactElement {
  const model = usePlanRequest(isAdjustment);
  const { request, textError, isLoading, isGenerating } = model;
  const modeButton = (
    <Button
      isCompact
      variant="tertiary"
      color={colors.action}
      label={isAdjustment ? 'New plan' : 'Adjust'}
      aria-label={isAdjustment ? 'New plan' : 'Adjust my plan'}
      onPress={model.toggleMode}
    />
  );
  return (
    <PushedScreen
      title={isAdjustment ? 'Adjust my plan' : 'AI Planner'}
      onBack={model.goBack}
      action={model.hasActiveProgram && !isGenerating && modeButton}
      footer={<RequestFooter generation={model} isDisabled={isLoading || textError !== null} />}
    >
      <RequestField isAdjustment={isAdjustment} isReadOnly={isGenerating} error={textError} />
      {isGenerating ? (
        <>
          <Banner
            isAnnounced
            tone="success"
            icon={Sparkles}
            title="Writing your plan"
            message="Nothing changes until you accept the draft."
          />
          <SkeletonList label="Waiting for the draft" />
        </>
      ) : (
        <>
          <ProviderChoice onOpenSettings={model.openProviderSettings} />
          {model.hasUnreadableSessions && (
            <Banner
              tone="warning"
              message="Your recent workouts couldn’t be read, so their results are left out."
            />
          )}
          {isLoading ? (
            <SkeletonList label="Loading your training" />
          ) : (
            <ContextPreview request={request} />
          )}
        </>
      )}
    </PushedScreen>
  );
}
