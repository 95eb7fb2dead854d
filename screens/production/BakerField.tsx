import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import FormTextField from '../../components/form/FormTextField';
import { createSearch } from '../../domain/names';
import type { LogForm } from '../../domain/production/logForm';
import { readBakers } from '../../domain/production/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';

const MAX_SUGGESTION_COUNT = 6;

export default function BakerField(): ReactElement {
  const { control, setValue } = useFormContext<LogForm>();
  const bakerName = useWatch({ control, name: 'bakerName' });
  const bakers = useLiveQuery(readBakers) ?? [];
  const searchBakers = createSearch(bakers, baker => baker.name);
  const suggestions = searchBakers(bakerName)
    .filter(({ name }) => name !== bakerName)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="bakerName"
        label="Baker name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map(({ key, name }) => (
            <Chip
              key={key}
              label={name}
              onPress={() => setValue('bakerName', name, { shouldDirty: true })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
