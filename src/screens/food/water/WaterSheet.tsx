import { zodResolver } from '@hookform/resolvers/zod';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import { toLocalDate, type LocalDate } from '../../../domain/calendar/localDate';
import { toTimeOfDay } from '../../../domain/calendar/timeOfDay';
import { createAmountSchema } from '../../../domain/nutrition/amountInput';
import type { WaterEntry } from '../../../domain/nutrition/food';
import { formatDrink, sumWaterMl } from '../../../domain/nutrition/water';
import { useAppSelector } from '../../../hooks/storeHooks';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { selectWaterUnit } from '../../../store/food/foodSelectors';
import { colors } from '../../../theme';
import { useWaterActions } from './useWaterActions';

interface WaterSheetProps extends SheetVisibility {
  date: LocalDate;
  entries: WaterEntry[];
}

export function WaterSheet({ date, entries, ...sheetProps }: WaterSheetProps): ReactElement {
  const unit = useAppSelector(selectWaterUnit);
  const actions = useWaterActions(date, 'inline', sheetProps.onClose);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createAmountSchema(1, unit.maxDrink) })),
  });

  return (
    <FormSheet
      title="Water"
      caption={formatDate(date, 'long')}
      submitLabel="Add water"
      isDirty={formState.isDirty}
      isSaving={actions.isSaving}
      error={actions.errorMessage}
      onSubmit={handleSubmit(({ amount }) => actions.addWater(amount))}
      {...sheetProps}
    >
      <ChipRow>
        {unit.bottleAmounts.map(amount => (
          <Chip
            key={amount}
            icon={Plus}
            color={colors.textChart}
            label={`${amount} ${unit.label}`}
            onPress={() => actions.addWater(amount)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="amount"
        label="Other amount"
        unit={unit.label}
        inputMode="decimal"
      />
      {entries.length > 0 && (
        <ListGroup variant="raised" title="Logged" caption={formatDrink(sumWaterMl(entries), unit)}>
          {entries.map(entry => {
            const amountText = formatDrink(entry.amountMl, unit);
            return (
              <ListRow
                key={entry.id}
                icon={Droplet}
                iconColor={colors.water}
                label={amountText}
                value={
                  toLocalDate(entry.loggedAt) === date ? toTimeOfDay(entry.loggedAt) : undefined
                }
                control={
                  <IconButton
                    variant="plain"
                    icon={Trash}
                    label={`Remove ${amountText}`}
                    onPress={() => actions.removeWater(entry)}
                  />
                }
              />
            );
          })}
        </ListGroup>
      )}
    </FormSheet>
  );
}
