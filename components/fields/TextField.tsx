import clsx from 'clsx';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Typography from '../Typography';
import { getFieldClasses } from './fieldClasses';
import FieldFrame, { type FieldProps } from './FieldFrame';

const NUMERIC_PROPS: TextInputProps = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  autoCorrect: false,
};

export interface TextFieldProps extends FieldProps, TextInputProps {
  isNumeric?: boolean;
  /** Doubles the height of a multiline field. */
  isTall?: boolean;
  /** The unit or currency, shown at the end of the field. */
  suffix?: string;
  /** Set to false if the caller shows `error` itself; the field is still outlined. */
  hasErrorText?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  className,
  isNumeric = false,
  isTall = false,
  suffix,
  hasErrorText = true,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={hasErrorText ? error : undefined}
      className={className}
      isActive={isFocused}
    >
      <View
        className={clsx(
          'flex-row items-center',
          getFieldClasses(error, isFocused),
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={multiline ? 'top' : 'center'}
          returnKeyType={multiline ? 'default' : 'done'}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          cursorColor={palette.brand}
          className={clsx(
            'min-h-[50px] min-w-0 flex-1 rounded-field px-3.5 py-3 font-body text-strong',
            suffix && 'pr-1',
            isNumeric ? 'text-[18px]' : 'text-[16px]',
            multiline && (isTall ? 'h-64' : 'h-32'),
          )}
          {...(isNumeric ? NUMERIC_PROPS : null)}
          {...inputProps}
        />
        {suffix ? (
          <View className="max-w-[50%] pr-3.5">
            <Typography variant="caption" numberOfLines={1}>
              {suffix}
            </Typography>
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}
