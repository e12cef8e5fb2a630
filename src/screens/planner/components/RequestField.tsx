import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { BaseTextInput } from '../../../components/forms/BaseTextInput';
import { FieldError } from '../../../components/forms/FieldError';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { Overline } from '../../../components/text/Overline';
import { appendSentence, MAX_REQUEST_LENGTH } from '../../../domain/planner/requestText';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { requestTextChanged, selectRequestText } from '../../../store/planner/plannerSlice';
import { spacing, typography } from '../../../theme';

interface RequestFieldProps {
  isAdjustment: boolean;
  isReadOnly: boolean;
  error: string | null;
}

/** A long paste gets an error and can be shortened. This only bounds what is stored. */
const MAX_STORED_LENGTH = 10 * MAX_REQUEST_LENGTH;
const MIN_LINE_COUNT = 4;

const NEW_PLAN_PROMPTS = {
  placeholder: 'Describe the program you want: your days, your time, the lifts you care about.',
  examples: ['Full body', 'Dumbbells only', '45 minutes', 'Push, pull, legs', 'Bigger bench'],
};
const ADJUSTMENT_PROMPTS = {
  placeholder: 'Say what should change, or leave this empty and let your results decide.',
  examples: ['Fix my stalls', 'Shorter sessions', 'One day fewer', 'More arm work'],
};

export function RequestField({ isAdjustment, isReadOnly, error }: RequestFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const text = useAppSelector(selectRequestText);
  const { placeholder, examples } = isAdjustment ? ADJUSTMENT_PROMPTS : NEW_PLAN_PROMPTS;
  return (
    <>
      <Card variant="focused" style={styles.card}>
        <Overline text="Your request" icon={Sparkles} />
        <View style={styles.inputRow}>
          <BaseTextInput
            multiline
            aria-label="Your request"
            placeholder={isReadOnly ? 'A plan from your training alone.' : placeholder}
            readOnly={isReadOnly}
            maxLength={MAX_STORED_LENGTH}
            value={text}
            onChangeText={value => dispatch(requestTextChanged(value))}
            style={styles.input}
          />
        </View>
      </Card>
      <FieldError message={error} />
      {!isReadOnly && (
        <ChipRow isScrollable={!isWide}>
          {examples.map(example => (
            <Chip
              key={example}
              label={example}
              onPress={() => dispatch(requestTextChanged(appendSentence(text, example)))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  inputRow: { flexDirection: 'row' },
  input: {
    minHeight: MIN_LINE_COUNT * typography.input.lineHeight,
    maxHeight: 2 * MIN_LINE_COUNT * typography.input.lineHeight,
    lineHeight: typography.input.lineHeight,
    fontWeight: typography.body.fontWeight,
    textAlignVertical: 'top',
  },
});
