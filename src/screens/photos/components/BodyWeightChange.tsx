import type { ReactElement } from 'react';
import { TrendLabel } from '../../../components/text/TrendLabel';
import { describeWeightChange, type Comparison } from '../../../domain/photos/comparison';
import { useBodyWeight } from './useBodyWeight';

export function BodyWeightChange({ before, after }: Comparison): ReactElement | null {
  const weightBefore = useBodyWeight(before.date);
  const weightAfter = useBodyWeight(after.date);
  if (!weightBefore || !weightAfter) {
    return null;
  }
  const { sign, text } = describeWeightChange(weightBefore, weightAfter);
  return <TrendLabel change={sign} text={`${text} body weight`} />;
}
