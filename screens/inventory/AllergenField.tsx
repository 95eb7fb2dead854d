import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import FieldFrame from '../../components/fields/FieldFrame';
import {
  ALLERGEN_LABELS,
  ALLERGENS,
  type Allergen,
} from '../../domain/allergens';

interface AllergenFieldProps {
  allergens: Allergen[] | null;
  onChange: (allergens: Allergen[] | null) => void;
}

export default function AllergenField({
  allergens,
  onChange,
}: AllergenFieldProps): ReactElement {
  const isSelected = (allergen: Allergen): boolean =>
    allergens?.includes(allergen) ?? false;

  // Clearing the last allergen returns to "not checked": "none" is only ever an explicit choice.
  function toggleAllergen(toggled: Allergen): void {
    const selected = ALLERGENS.filter(allergen =>
      allergen === toggled ? !isSelected(allergen) : isSelected(allergen),
    );
    onChange(selected.length > 0 ? selected : null);
  }

  return (
    <FieldFrame label="Allergens" hint="Take these from the supplier's label.">
      <View
        role="group"
        aria-label="Allergens"
        className="flex-row flex-wrap gap-2"
      >
        <Chip
          role="checkbox"
          label="Not checked"
          isSelected={allergens === null}
          onPress={() => onChange(null)}
        />
        <Chip
          role="checkbox"
          label="None of the 14"
          isSelected={allergens?.length === 0}
          onPress={() => onChange([])}
        />
        {ALLERGENS.map(allergen => (
          <Chip
            key={allergen}
            role="checkbox"
            label={ALLERGEN_LABELS[allergen]}
            isSelected={isSelected(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
