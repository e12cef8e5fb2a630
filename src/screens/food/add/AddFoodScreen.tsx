import type { StaticScreenProps } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { Banner } from '../../../components/states/Banner';
import { SkeletonList } from '../../../components/states/SkeletonList';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { spacing } from '../../../theme';
import { UnreadableBanner } from '../components/UnreadableBanner';
import { AddFoodSheets } from './AddFoodSheets';
import { OFFLINE_TITLE } from './DatabaseStatus';
import { FoodResults } from './FoodResults';
import { CATEGORY_TEXTS, LIBRARY_CATEGORIES } from './libraryCategories';
import { useAddFoodScreen } from './useAddFoodScreen';

export function AddFoodScreen({ route }: StaticScreenProps<MealSlot>): ReactElement {
  const state = useAddFoodScreen(route.params);
  const { search, library } = state;
  const quickAddButton = (
    <Button
      isCompact
      variant="secondary"
      icon={Zap}
      label="Quick add"
      onPress={() => state.sheets.quickAdd.open()}
    />
  );

  return (
    <PushedScreen
      title={state.title}
      isScrollable={false}
      action={quickAddButton}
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
        <UnreadableBanner title="Some of your foods are missing" failure={state.failure} />
      )}
      {search.query.trim() === '' && (
        <ChipRow isScrollable>
          {LIBRARY_CATEGORIES.map(category => (
            <Chip
              key={category}
              role="radio"
              label={CATEGORY_TEXTS[category].label}
              isSelected={category === state.category}
              onPress={() => state.selectCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      {library ? (
        <View style={styles.results}>
          <FoodResults key={`${state.category}:${search.query}`} {...state} library={library} />
        </View>
      ) : (
        <SkeletonList label="Loading your foods" />
      )}
      <AddFoodSheets {...state} />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  // The first group's header brings its own top padding.
  results: { flex: 1, marginTop: -spacing.cardGap },
});
