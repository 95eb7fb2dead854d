import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import IconTile from './IconTile';
import Typography from './Typography';

interface EmptyMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** `children` are the buttons that lead out of the empty state. */
export default function EmptyMessage({
  icon,
  title,
  message,
  children,
}: EmptyMessageProps): ReactElement {
  return (
    <View className="items-center gap-3 px-3 py-10">
      <IconTile icon={icon} isLarge />
      <Typography variant="title" role="heading" className="mt-2 text-center">
        {title}
      </Typography>
      <Typography color="muted" className="text-center">
        {message}
      </Typography>
      <View className="mt-3 w-full max-w-xs gap-2">{children}</View>
    </View>
  );
}
