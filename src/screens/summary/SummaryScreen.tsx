import type { StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonList } from '../../components/states/SkeletonList';
import { StateMessage } from '../../components/states/StateMessage';
import { colors, radii, sizes, spacing } from '../../theme';
import { NextTargets } from './components/NextTargets';
import { RecordsCard } from './components/RecordsCard';
import { SummaryHero } from './components/SummaryHero';
import { SummaryStats } from './components/SummaryStats';
import { useSummaryScreen } from './useSummaryScreen';

export function SummaryScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { isLoading, session, records, retryRead, closeSummary } = useSummaryScreen(
    route.params.sessionId,
  );
  return (
    <View style={styles.screen}>
      <Screen
        header={<View style={styles.topMargin} />}
        footer={<Button label="Done" onPress={closeSummary} />}
      >
        {isLoading && (
          <>
            <Skeleton height={sizes.ringLarge} radius={radii.hero} />
            <Skeleton height={sizes.tileLarge} radius={radii.card} />
            <SkeletonList label="Loading your summary" rowCount={6} />
          </>
        )}
        {!isLoading && session && (
          <>
            <SummaryHero session={session} />
            <SummaryStats session={session} />
            {records.length > 0 && <RecordsCard session={session} records={records} />}
            <NextTargets session={session} />
            {session.note ? (
              <ListGroup>
                <ListRow
                  icon={NotebookPen}
                  iconColor={colors.textChart}
                  label="Workout note"
                  caption={session.note}
                />
              </ListGroup>
            ) : null}
          </>
        )}
        {!isLoading && !session && (
          <StateMessage
            icon={CircleAlert}
            iconColor={colors.textDanger}
            title="Couldn’t show the summary"
            message="Your workout was saved, but it couldn’t be read back just now."
            action={{ label: 'Retry', onPress: retryRead }}
          />
        )}
      </Screen>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topMargin: { height: spacing.sm },
});
