import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import type { Portion } from '../../../domain/nutrition/food';
import { sumNutrients } from '../../../domain/nutrition/nutrients';
import { formatKcal } from '../../../domain/nutrition/portion';
import { formatCount } from '../../../utils/formatNumber';
import { PortionRow } from './PortionRow';

interface PortionListProps {
  portions: readonly Portion[];
}

/** A read-only list for a sheet, under its count and total energy. */
export function PortionList({ portions }: PortionListProps): ReactElement {
  return (
    <ListGroup
      variant="raised"
      title={formatCount(portions.length, 'food')}
      caption={formatKcal(sumNutrients(portions).kcal)}
    >
      {portions.map((portion, index) => (
        <PortionRow key={index} portion={portion} />
      ))}
    </ListGroup>
  );
}
