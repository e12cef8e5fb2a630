import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { TabScreen, type TabScrollProps } from '../../../components/layout/TabScreen';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { StateMessage } from '../../../components/states/StateMessage';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useGetPhotoSetsQuery } from '../../../store/photos/photoApi';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { LockButton } from '../lock/LockButton';
import { GridHeader } from './GridHeader';
import { GridPlaceholder } from './GridPlaceholder';
import { PhotoSetRow } from './PhotoSetRow';

export function PhotoGrid(): ReactElement {
  const navigation = useNavigation();
  const { data: sets = [], isLoading, isError, refetch } = useGetPhotoSetsQuery();
  const isWide = useIsWideLayout();
  const today = useCurrentDate();
  const hasSets = sets.length > 0;
  const captureAction = {
    label: 'New photos',
    icon: Camera,
    onPress: () => navigation.navigate('Capture'),
  };

  function renderList(scrollProps: TabScrollProps): ReactElement {
    return (
      <FlashList
        {...scrollProps}
        data={sets}
        numColumns={isWide ? 2 : 1}
        keyExtractor={set => set.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<GridHeader sets={sets} />}
        ListFooterComponent={
          sets.length === 1 ? (
            <StateMessage
              icon={Columns2}
              title="Your starting point"
              message="Take another set in a few weeks, and compare the two here."
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <View style={isWide && (index % 2 === 0 ? styles.leftColumn : styles.rightColumn)}>
            <PhotoSetRow
              set={item}
              today={today}
              hasHeading={isWide || sets[index - 1]?.date !== item.date}
            />
          </View>
        )}
      />
    );
  }

  return (
    <TabScreen
      overline={hasSets ? `Private vault · ${formatCount(sets.length, 'set')}` : 'Private vault'}
      compactOverline={formatCount(sets.length, 'set')}
      title="Photos"
      action={
        <>
          <LockButton />
          <IconButton
            icon={Settings}
            label="Photo settings"
            onPress={() => navigation.navigate('PhotoSettings')}
          />
        </>
      }
      footer={hasSets && <Button {...captureAction} />}
    >
      {hasSets ? (
        renderList
      ) : (
        <GridPlaceholder
          isLoading={isLoading}
          isError={isError}
          captureAction={captureAction}
          onRetry={refetch}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  leftColumn: { paddingRight: spacing.md },
  rightColumn: { paddingLeft: spacing.md },
});
