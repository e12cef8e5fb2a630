import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatStrip } from '../../../components/cards/StatStrip';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { Banner } from '../../../components/states/Banner';
import { StateMessage } from '../../../components/states/StateMessage';
import { useAnnouncement } from '../../../components/text/useAnnouncement';
import { FAILURE_LABELS } from '../../../domain/sync/syncStatus';
import { formatNumber } from '../../../utils/formatNumber';
import { RESTORE_TEXTS } from './restoreTexts';
import { useRestore } from './useRestore';

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { phase, failure, progress, runAction } = useRestore();
  const { actionLabel, ...message } = RESTORE_TEXTS[phase];
  useAnnouncement(message.title);
  const footer = failure ? (
    <Banner
      isAnnounced
      tone="warning"
      title={FAILURE_LABELS[failure]}
      message="The restore is paused and will carry on from here."
    />
  ) : (
    <Button
      label={actionLabel}
      isBusy={phase === 'pending' || phase === 'restoring'}
      onPress={runAction}
    />
  );
  return (
    <PushedScreen hasGlow title="Restore from iCloud" footer={footer} onBack={navigation.goBack}>
      <StateMessage variant={progress ? 'hero' : 'plain'} {...message} />
      {progress && (
        <StatStrip
          stats={[
            { label: 'Workouts', value: formatNumber(progress.workoutCount) },
            {
              label: progress.programCount === 1 ? 'Program' : 'Programs',
              value: formatNumber(progress.programCount),
            },
            { label: 'Entries', value: formatNumber(progress.recordCount) },
          ]}
        />
      )}
    </PushedScreen>
  );
}
