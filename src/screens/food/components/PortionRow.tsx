import { Fragment, type ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { Portion } from '../../../domain/nutrition/food';
import {
  getNutrientAmount,
  MACROS,
  NUTRIENT_LABELS,
  sumNutrients,
} from '../../../domain/nutrition/nutrients';
import { formatKcal, formatPortionAmount } from '../../../domain/nutrition/portion';
import { formatNumber } from '../../../utils/formatNumber';
import { NUTRIENT_COLORS } from './nutrientColors';

interface PortionRowProps {
  portion: Portion;
  onPress?: () => void;
}

/** A portion with its energy and the macros that its food lists. */
export function PortionRow({ portion, onPress }: PortionRowProps): ReactElement {
  const amountText = formatPortionAmount(portion);
  const kcalText = formatKcal(sumNutrients([portion]).kcal);
  const macros = MACROS.flatMap(macro => {
    const grams = getNutrientAmount(portion, macro);
    return grams === null ? [] : { macro, gramsText: formatNumber(grams) };
  });
  const spokenMacros = macros.map(({ macro, gramsText }) => `${gramsText} g ${macro}`);

  const caption = (
    <>
      {amountText}
      {macros.map(({ macro, gramsText }) => (
        <Fragment key={macro}>
          {' · '}
          <AppText variant="footnoteStrong" color={NUTRIENT_COLORS[macro]}>
            {`${gramsText}\u00a0${NUTRIENT_LABELS[macro].charAt(0)}`}
          </AppText>
        </Fragment>
      ))}
    </>
  );
  return (
    <ListRow
      accessibilityHint={spokenMacros.join(', ')}
      label={portion.name}
      caption={caption}
      trailing={<Figure variant="button" value={kcalText} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
