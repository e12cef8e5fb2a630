import type { LucideIcon } from 'lucide-react-native';
import Barcode from 'lucide-react-native/icons/barcode';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';
import { SkeletonList } from '../../../components/states/SkeletonList';
import { AppText } from '../../../components/text/AppText';
import { parseBarcode } from '../../../domain/nutrition/foodId';
import type { FoodSearchFailure } from '../../../services/food/FoodSearch';
import { spacing } from '../../../theme';
import type { DatabaseSearch } from './useDatabaseSearch';

interface DatabaseStatusProps {
  search: DatabaseSearch;
}

export const OFFLINE_TITLE = 'Offline – food search unavailable';

const FAILURE_TEXTS: Record<
  FoodSearchFailure,
  { icon: LucideIcon; title: string; message: string }
> = {
  offline: { icon: WifiOff, title: OFFLINE_TITLE, message: 'Check your connection.' },
  timeout: {
    icon: Clock,
    title: 'The search took too long',
    message: 'The food database didn’t answer.',
  },
  busy: {
    icon: Hourglass,
    title: 'The food database is busy',
    message: 'Give it a minute, then try again.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'The search didn’t work',
    message: 'The food database’s reply couldn’t be read.',
  },
};

/** What stands in for the database's results, or the credit under them. */
export function DatabaseStatus({ search }: DatabaseStatusProps): ReactElement {
  const { query, state, submitQuery } = search;
  const isBarcode = parseBarcode(query) !== null;
  if (state.status === 'idle') {
    return (
      <Button
        variant="secondary"
        icon={isBarcode ? Barcode : Search}
        label={isBarcode ? 'Look up this barcode' : 'Search online'}
        onPress={submitQuery}
      />
    );
  }
  if (state.status === 'searching') {
    return <SkeletonList label="Searching foods" rowCount={3} />;
  }
  if (state.status !== 'completed') {
    return (
      <Banner
        isAnnounced
        tone="warning"
        action={{ label: 'Retry', onPress: submitQuery }}
        {...FAILURE_TEXTS[state.status]}
      />
    );
  }
  if (state.foods.length === 0) {
    return (
      <Banner
        isAnnounced
        icon={SearchX}
        title="No match"
        message={
          isBarcode
            ? 'No product with this barcode lists its calories. Check the digits, or create the food.'
            : 'Try fewer words or the barcode number, or create the food.'
        }
      />
    );
  }
  return (
    <AppText variant="footnote" style={styles.credit}>
      Data from Open Food Facts (openfoodfacts.org), under the Open Database License (ODbL).
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: { paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
});
