import clsx from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { sharedStyles } from '../theme/layout';

interface CardProps extends PropsWithChildren {
  /** Replaces the default padding and gap. */
  className?: string;
  /** Names a group of controls, for example "Line 2". */
  label?: string;
}

export default function Card({
  children,
  className = 'gap-4 p-4',
  label,
}: CardProps): ReactElement {
  return (
    <View
      role={label ? 'group' : undefined}
      aria-label={label}
      className={clsx(
        'rounded-card border border-card bg-card dark:border-divider',
        className,
      )}
      style={sharedStyles.restingShadow}
    >
      {children}
    </View>
  );
}
