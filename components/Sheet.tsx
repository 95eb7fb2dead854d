import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  ScrollView,
  View,
  type GestureResponderEvent,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { KeepVisibleContext } from '../contexts/KeepVisibleContext';
import { usePalette } from '../hooks/usePalette';
import { useToast } from '../hooks/useServices';
import { CARD_RADIUS, MAX_CONTENT_WIDTH } from '../theme/layout';
import { isDoubleTap } from './isDoubleTap';
import ToastOutlet from './ToastOutlet';
import Typography from './Typography';

const KEYBOARD_HIDE_MS = 300;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called after a tap on the backdrop or Android's back button. */
  onClose: () => void;
  /** Called once the native modal is on screen and its fields can take focus. */
  onOpen?: () => void;
  /** If false, as with unsaved input, only the sheet's own buttons close it. */
  isDismissible?: boolean;
}

/** A bottom sheet that is open while it is mounted. iOS cannot present two at once. */
export default function Sheet({
  title,
  onClose,
  onOpen,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  const palette = usePalette();
  const { setToast } = useToast();

  useEffect(() => {
    // An earlier toast would otherwise move into the sheet and read as part of it.
    setToast(null);
    if (!Keyboard.isVisible()) {
      sheetRef.current?.show();
      return;
    }
    // The library avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    const timer = setTimeout(() => sheetRef.current?.show(), KEYBOARD_HIDE_MS);
    return () => clearTimeout(timer);
  }, [setToast]);

  function handleBackdropPress(event: GestureResponderEvent): void {
    if (isDoubleTap(event)) {
      return;
    }
    Keyboard.dismiss();
    if (isDismissible) {
      sheetRef.current?.hide();
    }
  }

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => onClose()}
      onOpen={onOpen}
      closeOnPressBack={isDismissible}
      drawUnderStatusBar={false}
      disableElevation
      defaultOverlayOpacity={0.5}
      backdropProps={{
        role: 'button',
        'aria-label': 'Dismiss',
        onPress: handleBackdropPress,
      }}
      containerStyle={{
        backgroundColor: palette.card,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        maxWidth: MAX_CONTENT_WIDTH,
      }}
    >
      <ToastOutlet className="px-5 pt-5" />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View testID="sheet" className="gap-4 p-5">
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {/* The sheet's fields must not scroll the screen behind it. */}
          <KeepVisibleContext value={null}>{children}</KeepVisibleContext>
        </View>
      </ScrollView>
    </ActionSheet>
  );
}
