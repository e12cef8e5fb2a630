import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';
import { useSheet } from '../../../hooks/useSheet';
import { colors, spacing } from '../../../theme';
import { AddExercisesSheet } from './sheets/AddExercisesSheet';
import { PairSheet } from './sheets/PairSheet';
import type { DayDraft } from './useDayDraft';

interface DayEditorFooterProps {
  draft: DayDraft;
  onRetry: () => void;
}

export function DayEditorFooter({ draft, onRetry }: DayEditorFooterProps): ReactElement {
  const addSheet = useSheet();
  const pairSheet = useSheet();
  const exerciseCount = draft.groups.flat().length;
  return (
    <>
      {draft.errorMessage && (
        <Banner
          tone="error"
          message={draft.errorMessage}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant={exerciseCount === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label="Add exercise"
          onPress={addSheet.open}
          style={styles.add}
        />
        {exerciseCount > 1 && (
          <Button
            variant="secondary"
            color={colors.superset}
            icon={Link2}
            label="Pair"
            onPress={pairSheet.open}
          />
        )}
      </View>
      <AddExercisesSheet key={addSheet.key} draft={draft} {...addSheet.props} />
      <PairSheet key={pairSheet.key} draft={draft} {...pairSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.cardGap },
  add: { flex: 1 },
});
