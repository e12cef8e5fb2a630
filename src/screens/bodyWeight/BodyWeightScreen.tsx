import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatStrip } from '../../components/cards/StatStrip';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListRow } from '../../components/lists/ListRow';
import { StateMessage } from '../../components/states/StateMessage';
import { Figure } from '../../components/text/Figure';
import { SectionHeader } from '../../components/text/SectionHeader';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import { formatAverage, getBodyWeightChange } from '../../domain/bodyWeight/bodyWeightTrend';
import { formatDate } from '../../domain/calendar/formatDate';
import { isYearNeeded } from '../../domain/history/formatHistoryDate';
import { formatSignedNumber } from '../../domain/statistics/metrics';
import { TIME_RANGE_LABELS } from '../../domain/statistics/timeRange';
import { formatWeight } from '../../domain/weight/formatWeight';
import { useSheet } from '../../hooks/useSheet';
import { formatNumber } from '../../utils/formatNumber';
import { ChartPageSkeleton } from '../progress/components/ChartPageSkeleton';
import { GroupedList } from '../progress/components/GroupedList';
import { ReadFailureBanner } from '../recovery/ReadFailureBanner';
import { TrendChartCard } from '../progress/components/TrendChartCard';
import { BodyWeightSheet } from './BodyWeightSheet';
import { useBodyWeightLog } from './useBodyWeightLog';

export function BodyWeightScreen(): ReactElement {
  const navigation = useNavigation();
  const log = useBodyWeightLog();
  const { isLoading, error, unit, today, entries, latest, points, range } = log;
  const sheet = useSheet<BodyWeight | undefined>();
  const change = getBodyWeightChange(points, unit);
  const failureBanner = error && (
    <ReadFailureBanner title="Some weigh-ins couldn’t be read" error={error} />
  );

  const header = latest && (
    <>
      {failureBanner}
      <StatStrip
        stats={[
          { label: 'Latest', value: formatWeight(latest.entry.weight, unit) },
          { label: '7-day avg', value: formatAverage(latest.average, unit) },
          {
            label: TIME_RANGE_LABELS[range],
            value: change ? `${formatSignedNumber(change.amount)} ${unit}` : '–',
          },
        ]}
      />
      <TrendChartCard
        legend={{ lineLabel: `7-day average, ${unit}`, sampleLabel: 'Weigh-ins' }}
        pointNoun="weigh-in"
        points={points}
        emptyMessage="No weigh-ins in this period. Try a longer one."
        range={range}
        describePoint={({ entry, average }) => ({
          value: formatWeight(entry.weight, unit),
          detail: formatAverage(average, unit),
          caption: '7-day average',
        })}
        onChangeRange={log.setRange}
      />
      <SectionHeader
        title="Weigh-ins"
        caption={log.hasOlderMonths ? undefined : formatNumber(entries.length)}
      />
    </>
  );

  function renderRow(entry: BodyWeight): ReactElement {
    return (
      <ListRow
        label={formatDate(entry.date, isYearNeeded(entry.date, today) ? 'withYear' : 'medium')}
        trailing={<Figure value={formatWeight(entry.weight, unit)} />}
        onPress={() => sheet.open(entry)}
      />
    );
  }

  return (
    <PushedScreen
      title="Body weight"
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label="Log weight"
          isDisabled={isLoading}
          onPress={() => sheet.open(undefined)}
        />
      }
      onBack={navigation.goBack}
    >
      {isLoading && <ChartPageSkeleton label="Loading body weight" />}
      {latest ? (
        <GroupedList
          items={entries}
          header={header}
          renderRow={renderRow}
          onEndReached={log.loadOlderEntries}
        />
      ) : (
        failureBanner
      )}
      {!latest && !isLoading && !error && (
        <StateMessage
          icon={Weight}
          title="No weigh-ins yet"
          message="Weigh in a few mornings a week. The 7-day average smooths out the daily swings."
        />
      )}
      <BodyWeightSheet
        key={sheet.key}
        entry={sheet.value}
        latestEntry={latest?.entry}
        {...sheet.props}
      />
    </PushedScreen>
  );
}
