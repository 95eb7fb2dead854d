import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { ScrollContext } from '../contexts/ScrollContext';
import { usePalette } from '../hooks/usePalette';
import { useToast } from '../hooks/useServices';
import { CARD_RADIUS, MAX_CONTENT_WIDTH } from '../theme/layout';
import ToastOutlet from './ToastOutlet';
import Typography from './Typography';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called after a tap on the backdrop or Android's back button. */
  onClose: () => void;
  /** Called once the native modal is on screen and its fields can take focus. */
  onOpen?: () => void;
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
    sheetRef.current?.show();
  }, [setToast]);

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => onClose()}
      onOpen={onOpen}
      closable={isDismissible}
      drawUnderStatusBar={false}
      disableElevation
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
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
          <ScrollContext value={null}>{children}</ScrollContext>
        </View>
      </ScrollView>
    </ActionSheet>
  );
}
