import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { PushedScreen } from '../../components/layout/PushedScreen';
import type { Movement } from '../../domain/movement/movement';
import { listMovementUses } from '../../domain/program/dayEntries';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheet } from '../../hooks/useSheet';
import { selectActiveProgramRecords } from '../../store/plan/planSelectors';
import { MovementBrowser } from './components/MovementBrowser';
import { MovementRow } from './components/MovementRow';
import { CustomMovementSheet } from './CustomMovementSheet';

const MAX_DAY_NAME_LENGTH = 12;

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector(selectActiveProgramRecords);
  const customSheet = useSheet<string>();
  const openMovement = ({ id }: Movement): void =>
    navigation.navigate('Movement', { movementId: id });

  function formatPlannedDays({ id }: Movement): string {
    const days = records ? uniq(listMovementUses(records, id).map(({ day }) => day)) : [];
    const name = truncate(days[0]?.name, { length: MAX_DAY_NAME_LENGTH, omission: '…' });
    return days.length > 1 ? `${name} +${days.length - 1}` : name;
  }

  return (
    <PushedScreen
      title="Exercise library"
      isScrollable={false}
      onBack={navigation.goBack}
      action={<IconButton icon={Plus} label="New exercise" onPress={() => customSheet.open('')} />}
    >
      <MovementBrowser
        includesArchived
        renderRow={movement => (
          <MovementRow
            movement={movement}
            value={formatPlannedDays(movement)}
            onPress={() => openMovement(movement)}
          />
        )}
        onCreate={customSheet.open}
      />
      <CustomMovementSheet
        key={customSheet.key}
        initialName={customSheet.value}
        onCreated={openMovement}
        {...customSheet.props}
      />
    </PushedScreen>
  );
}
