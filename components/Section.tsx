import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Typography from './Typography';

interface SectionProps extends PropsWithChildren {
  title: string;
  caption?: string;
  action?: ReactNode;
}

export default function Section({
  title,
  caption,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          {caption ? (
            <Typography variant="caption">{caption}</Typography>
          ) : null}
        </View>
        {action && <View className="-my-3 -mr-3 max-w-[55%]">{action}</View>}
      </View>
      {children}
    </View>
  );
}
