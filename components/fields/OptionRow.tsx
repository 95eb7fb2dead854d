import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type {
  ItemType,
  RenderListItemPropsInterface,
} from 'react-native-dropdown-picker';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

export default function OptionRow<T>({
  item,
  label,
  isSelected,
  onPress,
}: RenderListItemPropsInterface<T>): ReactElement {
  const { caption }: ItemType<T> & { caption?: string } = item;
  // The library declares `onPress(value)`, but its implementation takes the item.
  const selectItem = onPress as (item: unknown) => void;
  return (
    <Touchable
      role="button"
      onPress={() => selectItem(item)}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2 px-4 py-2 active:opacity-60',
        isSelected && 'bg-brand-tint',
      )}
    >
      <View className="flex-1">
        <Typography variant="emphasis">{label}</Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
      </View>
      {isSelected && <Icon icon={Check} color="brand" size={20} />}
    </Touchable>
  );
}
