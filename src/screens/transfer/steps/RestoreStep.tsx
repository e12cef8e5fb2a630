import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Banner } from '../../../components/states/Banner';
import { formatDate } from '../../../domain/calendar/formatDate';
import { toLocalDate } from '../../../domain/calendar/localDate';
import type { Backup } from '../../../domain/export/backup';
import { colors } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { HeroCard } from '../components/HeroCard';
import { StepFooter } from '../components/StepFooter';
import { formatDateSpan } from '../formatDateSpan';

interface RestoreStepProps {
  backup: Backup;
  errorMessage: string | null;
  onConfirm: () => void;
  onBack: () => void;
}

export function RestoreStep({
  backup: { exportedAt, records },
  errorMessage,
  onConfirm,
  onBack,
}: RestoreStepProps): ReactElement {
  const workouts = records.sessions.filter(session => session.status === 'completed');
  const contents = [
    { icon: Dumbbell, label: 'Workouts', caption: formatDateSpan(workouts), items: workouts },
    { icon: ClipboardList, label: 'Programs', items: records.programs },
    { icon: Scale, label: 'Weigh-ins', items: records.bodyWeights },
    { icon: Utensils, label: 'Food entries', items: records.food },
  ];
  return (
    <PushedScreen
      title="Restore"
      onBack={onBack}
      footer={<StepFooter errorMessage={errorMessage} label="Restore backup" onPress={onConfirm} />}
    >
      <HeroCard
        icon={Archive}
        overline="Ironsage backup"
        title={`Saved ${formatDate(toLocalDate(Date.parse(exportedAt)), 'withYear')}`}
        message="Your log, programs and training preferences. Photos and keys are never in a backup."
      />
      <ListGroup title="In this backup">
        {contents.map(({ items, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            {...rowProps}
            iconColor={colors.textChart}
            value={formatNumber(items.length)}
          />
        ))}
      </ListGroup>
      <Banner message="Restoring brings back what is missing or was deleted. Anything you added or changed since the backup stays as it is." />
    </PushedScreen>
  );
}
