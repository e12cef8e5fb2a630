import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/states/Banner';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useGetSyncStateQuery } from '../../../store/sync/syncApi';
import { selectHasRestoreOffer } from '../../../store/sync/syncSelectors';
import { restoreOfferDismissed } from '../../../store/sync/syncSlice';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { RESTORE_TEXTS } from './restoreTexts';

/** Offers the log that the cloud check found, and then follows its restore. */
export function RestoreBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasOffer = useAppSelector(selectHasRestoreOffer);
  const log = useGetSyncStateQuery(undefined, { skip: !hasOffer }).data?.log;
  if (!hasOffer || !log || log.hasMerged) {
    return null;
  }
  const { icon, title } = RESTORE_TEXTS[log.isEnabled ? 'restoring' : 'found'];
  return (
    <View style={styles.banner}>
      <Banner
        isAnnounced={!log.isEnabled}
        tone="success"
        icon={icon}
        title={log.isEnabled ? title : undefined}
        message={
          log.isEnabled ? `${formatCount(log.pulledRecordCount, 'entry', 'entries')} so far` : title
        }
        action={{
          label: log.isEnabled ? 'View' : 'Restore',
          onPress: () => navigation.navigate('Restore'),
        }}
        onDismiss={() => dispatch(restoreOfferDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.sm },
});
