import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { SearchField } from '../../../components/forms/SearchField';
import { equipmentSchema, muscleGroupSchema } from '../../../domain/movement/movement';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from '../../../domain/movement/movementLabels';
import type { MovementFilter } from '../../../domain/movement/movementSections';
import { colors, getMuscleGroupColor, spacing } from '../../../theme';

interface MovementFiltersProps {
  filter: MovementFilter;
  /** An icon button at the end of the search row. */
  action?: ReactNode;
  onChange: (changes: Partial<MovementFilter>) => void;
}

export function MovementFilters({ filter, action, onChange }: MovementFiltersProps): ReactElement {
  const [isEquipmentVisible, setIsEquipmentVisible] = useState(false);

  function toggleEquipment(): void {
    setIsEquipmentVisible(!isEquipmentVisible);
    onChange({ equipment: null });
  }

  return (
    <View>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label="Search exercises"
            value={filter.query}
            onChangeText={query => onChange({ query })}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          color={isEquipmentVisible ? colors.action : colors.textData}
          label="Filter by equipment"
          aria-expanded={isEquipmentVisible}
          onPress={toggleEquipment}
        />
        {action}
      </View>
      <ChipRow isScrollable>
        <Chip
          label="All"
          isSelected={filter.muscleGroup === null}
          onPress={() => onChange({ muscleGroup: null })}
        />
        {muscleGroupSchema.options.map(muscleGroup => (
          <Chip
            key={muscleGroup}
            label={MUSCLE_GROUP_LABELS[muscleGroup]}
            color={getMuscleGroupColor(muscleGroup)}
            isSelected={filter.muscleGroup === muscleGroup}
            onPress={() => onChange({ muscleGroup })}
          />
        ))}
      </ChipRow>
      {isEquipmentVisible && (
        <ChipRow isScrollable>
          {[null, ...equipmentSchema.options].map(equipment => (
            <Chip
              key={equipment}
              label={equipment ? EQUIPMENT_LABELS[equipment] : 'Any equipment'}
              isSelected={filter.equipment === equipment}
              onPress={() => onChange({ equipment })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.iconGap,
  },
  search: { flex: 1 },
});
