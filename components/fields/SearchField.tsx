import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, type ReactElement } from 'react';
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
  const [text, setText] = useOptimistic(value);

  // The field updates at once and the results in a transition, so that a list never delays a keystroke.
  function changeText(newText: string): void {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }
  return (
    <View className="flex-row items-center gap-1 rounded-field border border-outline bg-card pl-3.5">
      <Icon icon={Search} color="muted" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={changeText}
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
