import clsx from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../theme/layout';
import ToastOutlet from './ToastOutlet';

export interface ScreenFrameProps extends PropsWithChildren {
  /** The main action, kept above the keyboard and the bottom inset. */
  footer?: ReactNode;
}

export default function ScreenFrame({
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[sharedStyles.fill, sharedStyles.centeredColumn]}
      >
        <View className="flex-1">
          {children}
          <ToastOutlet
            className={clsx(
              'absolute left-5 right-5',
              footer ? 'bottom-3' : 'bottom-20',
            )}
          />
        </View>
        {footer ? (
          <View className="gap-2 border-t border-divider px-5 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
