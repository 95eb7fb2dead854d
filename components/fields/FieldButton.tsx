import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Icon from '../Icon';
import Typography from '../Typography';
import { getFieldClasses } from './fieldClasses';

interface FieldButtonProps {
  label: string;
  text?: string;
  placeholder?: string;
  error?: string;
  icon: LucideIcon;
  isExpanded: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export default function FieldButton({
  label,
  text,
  placeholder,
  error,
  icon,
  isExpanded,
  onPress,
}: FieldButtonProps): ReactElement {
  return (
    <Pressable
      role="combobox"
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityValue={{ text: text ?? placeholder }}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={clsx(
        'flex-row items-center gap-1 py-2 pl-3.5 pr-2.5 active:opacity-70',
        getFieldClasses(error),
      )}
    >
      <Typography color={text ? 'strong' : 'muted'} className="flex-1">
        {text ?? placeholder}
      </Typography>
      <Icon icon={icon} color="muted" size={20} />
    </Pressable>
  );
}
