import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Touchable from './Touchable';
import Typography from './Typography';

interface SwitchRowProps {
  label: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the touch target is far larger than the toggle. */
export default function SwitchRow({
  label,
  caption,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={caption}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Typography variant="emphasis">{label}</Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
      </View>
      <View
        className={clsx(
          'h-8 w-14 justify-center rounded-full px-1',
          isOn ? 'items-end bg-success' : 'items-start bg-outline',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
