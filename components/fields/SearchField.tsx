import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';
import IconButton from '../IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-1 rounded-field border border-outline bg-card pl-3.5">
      <Icon icon={Search} color="muted" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-[50px] min-w-0 flex-1 rounded-field px-1.5 font-body text-[16px] text-strong"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
