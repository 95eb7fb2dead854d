import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from './Chip';
import FieldFrame from './fields/FieldFrame';
import type { ChoiceProps } from './options';

export default function ChipGroup<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <FieldFrame label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
