import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';
import { colors } from '../../../theme';
import { FAILURE_NOTICES } from '../failureNotices';
import type { PlanGeneration } from '../usePlanGeneration';

interface RequestFooterProps {
  generation: PlanGeneration;
  isDisabled: boolean;
}

export function RequestFooter({ generation, isDisabled }: RequestFooterProps): ReactElement {
  const { isGenerating, failure, startGeneration, cancelGeneration, openProviderSettings } =
    generation;
  const notice = failure && FAILURE_NOTICES[failure];
  const actions = {
    generate: { label: 'Generate', icon: Sparkles, onPress: startGeneration },
    retry: { label: 'Retry', icon: RotateCw, onPress: startGeneration },
    providerSettings: {
      label: 'Open provider settings',
      icon: KeyRound,
      onPress: openProviderSettings,
    },
  };
  // The main button keeps its position while busy, so a double tap cannot land on Cancel.
  return (
    <>
      {notice && (
        <Banner isAnnounced tone={notice.tone} title={notice.title} message={notice.message} />
      )}
      {isGenerating && (
        <Button
          isCompact
          variant="tertiary"
          color={colors.textData}
          label="Cancel"
          onPress={cancelGeneration}
        />
      )}
      <Button
        {...actions[notice?.remedy ?? 'generate']}
        isBusy={isGenerating}
        isDisabled={isDisabled}
      />
    </>
  );
}
