import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { sharedStyles } from '../../theme/layout';
import IconButton from '../IconButton';
import type { ChoiceProps } from '../options';
import { createOptionListStyles } from './optionListStyles';
import OptionRow from './OptionRow';

const HIDDEN_TRIGGER_PROPS = { style: { display: 'none' } } as const;

interface OptionListProps<T extends string> extends ChoiceProps<T> {
  onClose: () => void;
  /** Shows the list full screen under a search field. The caller filters `options`. */
  search?: {
    placeholder: string;
    emptyMessage: string;
    onChangeQuery: (query: string) => void;
  };
}

/** The selection is reported through `onSelectItem` instead. */
function ignoreValueUpdate(): void {}

/**
 * The open state of a DropDownPicker. `FieldButton` stands in for the closed
 * state, so that a 50-line recipe does not mount 100 pickers.
 */
export default function OptionList<T extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
  search,
}: OptionListProps<T>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const CloseButton = useCallback(
    () => <IconButton label="Close" icon={X} onPress={onClose} />,
    [onClose],
  );

  return (
    <DropDownPicker<T>
      open
      setOpen={onClose}
      value={value}
      setValue={ignoreValueUpdate}
      items={[...options]}
      onSelectItem={item => item.value !== undefined && onChange(item.value)}
      renderListItem={OptionRow}
      listMode={search ? 'MODAL' : 'SCROLLVIEW'}
      dropDownDirection="BOTTOM"
      maxHeight={420}
      props={HIDDEN_TRIGGER_PROPS}
      showArrowIcon={false}
      disableBorderRadius={false}
      searchable={search !== undefined}
      disableLocalSearch
      onChangeSearchText={search?.onChangeQuery}
      searchPlaceholder={search?.placeholder}
      searchPlaceholderTextColor={palette.muted}
      searchTextInputProps={{
        'aria-label': search?.placeholder,
        autoFocus: true,
        autoCorrect: false,
      }}
      translation={{ NOTHING_TO_SHOW: search?.emptyMessage }}
      CloseIconComponent={CloseButton}
      modalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        keyboardDismissMode: 'on-drag',
        windowSize: 3,
        contentContainerStyle: sharedStyles.centeredColumn,
      }}
      scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
      {...createOptionListStyles(palette, insets)}
    />
  );
}
