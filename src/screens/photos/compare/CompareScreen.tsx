import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import SeparatorVertical from 'lucide-react-native/icons/separator-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { StateMessage } from '../../../components/states/StateMessage';
import { photoSizes, sizes, spacing } from '../../../theme';
import { PoseControl } from '../components/PoseControl';
import { LockButton } from '../lock/LockButton';
import { VaultGate } from '../lock/VaultGate';
import { ComparedPhotos } from './ComparedPhotos';
import { DatePickerSheet } from './DatePickerSheet';
import { Filmstrip } from './Filmstrip';
import { LiftChanges } from './LiftChanges';
import { useComparison } from './useComparison';

export function CompareScreen(): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { sets, comparison, selectSet, pose, setPose, isSideBySide, toggleLayout, dateSheet } =
    useComparison();
  const actions = (
    <>
      <IconButton
        icon={isSideBySide ? SeparatorVertical : Columns2}
        label={isSideBySide ? 'Show with a divider' : 'Show side by side'}
        onPress={toggleLayout}
      />
      <LockButton />
    </>
  );

  return (
    <VaultGate>
      <PushedScreen
        title="Compare"
        isFullWidth={isWide}
        onBack={navigation.goBack}
        action={actions}
      >
        {comparison ? (
          <View style={[styles.stack, isWide && styles.columns]}>
            <View style={[styles.stack, isWide && styles.photoColumn]}>
              <PoseControl value={pose} onChange={setPose} />
              <ComparedPhotos
                comparison={comparison}
                pose={pose}
                isSideBySide={isSideBySide}
                onPressDate={dateSheet.open}
              />
            </View>
            <View style={[styles.stack, isWide && styles.detailColumn]}>
              <Filmstrip sets={sets} comparison={comparison} pose={pose} onSelect={selectSet} />
              <LiftChanges comparison={comparison} />
            </View>
            {dateSheet.value && (
              <DatePickerSheet
                {...dateSheet.props}
                sets={sets}
                comparison={comparison}
                side={dateSheet.value}
                onSelect={selectSet}
              />
            )}
          </View>
        ) : (
          <StateMessage
            icon={Columns2}
            title="Nothing to compare yet"
            message="Comparing takes two sets of photos."
          />
        )}
      </PushedScreen>
    </VaultGate>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.cardGap },
  columns: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sectionGap },
  photoColumn: { flex: 1, maxWidth: photoSizes.maxComparisonWidth },
  detailColumn: { flex: 1, maxWidth: sizes.listPane },
});
