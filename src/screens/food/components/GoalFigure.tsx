import type { ReactElement } from 'react';
import { Figure } from '../../../components/text/Figure';
import type { TextVariant } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';

interface GoalFigureProps {
  amount: number;
  goal: number | null;
  unit?: string;
  variant?: TextVariant;
}

/** Shows `122 / 160 g`, or `122 g` without a goal. */
export function GoalFigure({
  amount,
  goal,
  unit = '',
  variant = 'captionStrong',
}: GoalFigureProps): ReactElement {
  const suffix = goal === null ? unit : `/ ${formatNumber(goal)} ${unit}`.trim();
  return <Figure variant={variant} value={formatNumber(amount)} unit={suffix} />;
}
