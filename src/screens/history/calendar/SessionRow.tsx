import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../components/chips/Tag';
import { ListRow } from '../../../components/lists/ListRow';
import { formatSessionTotals } from '../../../domain/history/formatSession';
import type { SessionDigest } from '../../../domain/statistics/sessionDigest';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { DateTile } from '../../progress/components/DateTile';

interface SessionRowProps {
  session: SessionDigest;
  recordCount: number;
  unit: WeightUnit;
  isSelected: boolean;
  onPress: () => void;
}

export function SessionRow({
  session,
  recordCount,
  unit,
  isSelected,
  onPress,
}: SessionRowProps): ReactElement {
  return (
    <ListRow
      leading={<DateTile date={session.date} heading="shortWeekday" />}
      label={session.name}
      caption={formatSessionTotals(session, unit)}
      trailing={
        recordCount > 0 && (
          <View role="img" aria-label={formatCount(recordCount, 'record')}>
            <Tag icon={Trophy} color={colors.personalRecord} text={String(recordCount)} />
          </View>
        )
      }
      isHighlighted={isSelected}
      onPress={onPress}
    />
  );
}
