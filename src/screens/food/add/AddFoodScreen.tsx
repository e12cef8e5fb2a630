import type { StaticScreenProps } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Banner } from '../../../components/states/Banner';
import { SkeletonList } from '../../../components/states/SkeletonList';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { formatPortionsSummary } from '../../../domain/nutrition/portion';
import { colors, spacing } from '../../../theme';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { AddFoodSheets } from './AddFoodSheets';
import { OFFLINE_TITLE } from './DatabaseStatus';
import { FoodResults } from './FoodResults';
import { listCategoryOptions } from './libraryCategories';
import { useAddFoodScreen } from './useAddFoodScreen';

export function AddFoodScreen({ route }: StaticScreenProps<MealSlot>): ReactElement {
  const state = useAddFoodScreen(route.params);
  const { search, library, addedEntries } = state;
  const isNarrow = useIsNarrowLayout();
  const quickAdd = { icon: Zap, label: 'Quick add', onPress: () => state.sheets.quickAdd.open() };
  const quickAddButton = isNarrow ? (
    <IconButton color={colors.action} {...quickAdd} />
  ) : (
    <Button isCompact variant="secondary" {...quickAdd} />
  );
  const doneButton = addedEntries.length > 0 && (
    <Button label={`Done · ${formatPortionsSummary(addedEntries)}`} onPress={state.goBack} />
  );

  return (
    <PushedScreen
      title={state.title}
      isScrollable={false}
      action={quickAddButton}
      footer={doneButton}
      onBack={state.goBack}
    >
      <SearchField
        label="Search foods"
        placeholder="Food name or barcode number"
        value={search.query}
        onChangeText={search.changeQuery}
        onSubmitEditing={search.submitQuery}
      />
      {!state.isOnline && (
        <Banner
          isAnnounced
          icon={WifiOff}
          title={OFFLINE_TITLE}
          message="Your own foods and the basics still work."
        />
      )}
      {state.failure && (
        <ReadFailureBanner title="Some of your foods are missing" error={state.failure} />
      )}
      {library && search.query.trim() === '' && (
        <ChipRow isScrollable>
          {listCategoryOptions(library).map(({ category, label }) => (
            <Chip
              key={category}
              role="radio"
              label={label}
              isSelected={category === state.category}
              onPress={() => state.selectCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      {library ? (
        <View style={styles.results}>
          <FoodResults {...state} library={library} />
        </View>
      ) : (
        <SkeletonList label="Loading your foods" rowCount={8} />
      )}
      <AddFoodSheets {...state} />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  // The first group's header brings its own top padding.
  results: { flex: 1, marginTop: -spacing.cardGap },
});
