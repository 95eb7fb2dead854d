import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './options';
import Touchable from './Touchable';
import Typography from './Typography';

export default function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-well"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            className={clsx(
              'min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-3xl px-3 py-2 active:opacity-70',
              isSelected && 'bg-strong',
            )}
          >
            <Typography
              variant="label"
              color={isSelected ? 'inverse' : 'plain'}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
