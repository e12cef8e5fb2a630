import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/states/Banner';
import { getDefaultComparison } from '../../../domain/photos/comparison';
import type { PhotoSetReference } from '../../../domain/photos/photoSet';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { localOnlyNoticeDismissed, selectVault } from '../../../store/photos/vaultSlice';
import { spacing } from '../../../theme';
import { CloudDeletionBanner } from '../components/CloudDeletionBanner';
import { CompareCard } from './CompareCard';

interface GridHeaderProps {
  sets: PhotoSetReference[];
}

export function GridHeader({ sets }: GridHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const isNoticeDue = useAppSelector(
    state => !selectDeviceSettings(state).photoSync && !selectVault(state).hasSeenLocalOnlyNotice,
  );
  const comparison = getDefaultComparison(sets);
  return (
    <View style={styles.header}>
      <CloudDeletionBanner />
      {isNoticeDue && (
        <Banner
          icon={Smartphone}
          title="Kept only on this phone"
          message="These photos aren’t in its backups. If you lose the phone or delete the app, they are lost too."
          action={{ label: 'Got it', onPress: () => dispatch(localOnlyNoticeDismissed()) }}
        />
      )}
      {comparison && <CompareCard comparison={comparison} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
