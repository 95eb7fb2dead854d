import { Platform, type TextStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { fontFamilies } from '../../theme/fonts';
import { FIELD_RADIUS, sharedStyles } from '../../theme/layout';
import type { Palette } from '../../theme/palette';

/** Style props for DropDownPicker, which does not accept class names. */
export function createOptionListStyles(
  palette: Palette,
  insets: EdgeInsets,
): Record<string, TextStyle> {
  const field = {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: FIELD_RADIUS,
  };
  const text = { fontFamily: fontFamilies.body, fontSize: 16 };
  // The picker's own SafeAreaView applies insets on iOS only.
  const modalInsets =
    Platform.OS === 'ios'
      ? null
      : { paddingTop: insets.top, paddingBottom: insets.bottom };
  return {
    // In the layout flow: Android cannot scroll or tap a list that overflows its parent.
    dropDownContainerStyle: {
      ...field,
      position: 'relative',
      top: 0,
    },
    modalContentContainerStyle: {
      backgroundColor: palette.page,
      flex: 1,
      ...modalInsets,
    },
    searchContainerStyle: {
      ...sharedStyles.centeredColumn,
      borderBottomColor: palette.divider,
      paddingVertical: 12,
      paddingLeft: 16,
      paddingRight: 4,
    },
    searchTextInputStyle: {
      ...field,
      ...text,
      color: palette.strong,
      minHeight: 52,
      minWidth: 0,
      paddingHorizontal: 14,
    },
    closeIconContainerStyle: { marginLeft: 4 },
    listMessageContainerStyle: { padding: 32 },
    listMessageTextStyle: {
      ...text,
      color: palette.muted,
      textAlign: 'center',
    },
  };
}
