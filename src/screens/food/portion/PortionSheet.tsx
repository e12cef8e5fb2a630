import type { ComponentProps, ReactElement } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Stepper } from '../../../components/forms/Stepper';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { formatQuantity, formatServing } from '../../../domain/nutrition/portion';
import { QUANTITY_UNIT_LABELS } from '../../../domain/nutrition/portionAmount';
import { formatCount } from '../../../utils/formatNumber';
import { MealPicker } from '../components/MealPicker';
import { useFoodDay } from '../hooks/useFoodDay';
import { DayPreview } from './DayPreview';
import { NutrientTiles } from './NutrientTiles';
import type { PortionDraft } from './usePortionDraft';

interface PortionSheetProps extends Omit<ComponentProps<typeof FormSheet>, 'title'> {
  draft: PortionDraft;
  /** The entry that the draft replaces in the day's totals. */
  entryId?: string;
}

export function PortionSheet({
  draft,
  entryId,
  onSubmit,
  children,
  ...sheetProps
}: PortionSheetProps): ReactElement {
  const { portion, slot, scale } = draft;
  const { servingQuantity, servings, amountMode } = portion;
  const { day, failure } = useFoodDay(slot.date);
  const otherEntries = day?.entries.filter(entry => entry.id !== entryId) ?? [];
  const validPortion = draft.isValid ? portion : null;
  const equivalentAmount =
    servingQuantity && amountMode === 'servings'
      ? `${formatQuantity(servingQuantity, servings)} in all`
      : formatCount(servings, 'serving');

  return (
    <FormSheet
      overline={portion.brand ?? undefined}
      title={portion.name}
      caption={formatServing(portion)}
      onSubmit={() => draft.submitAmount(onSubmit)}
      {...sheetProps}
    >
      <NutrientTiles portion={validPortion} />
      <Stepper
        label={scale.label}
        caption={servingQuantity && validPortion ? equivalentAmount : undefined}
        value={draft.amountText}
        error={draft.error}
        canDecrement={draft.isValid}
        onChangeText={draft.changeAmountText}
        onDecrement={() => draft.applyStep(-1)}
        onIncrement={() => draft.applyStep(1)}
      />
      {servingQuantity && (
        <SegmentedControl
          label="Amount in"
          options={[
            { value: 'servings', label: 'Servings' },
            { value: 'quantity', label: QUANTITY_UNIT_LABELS[servingQuantity.unit] },
          ]}
          value={amountMode}
          onChange={mode => draft.setPortion({ ...portion, amountMode: mode })}
        />
      )}
      <MealPicker meal={slot.meal} onChange={meal => draft.setSlot({ ...slot, meal })} />
      {children}
      {!failure && <DayPreview otherEntries={otherEntries} portion={validPortion} />}
    </FormSheet>
  );
}
