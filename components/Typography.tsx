import clsx from 'clsx';
import { memo, type ReactElement, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { sharedStyles } from '../theme/layout';
import { TEXT_CLASSES, type TextColor } from '../theme/tones';

interface VariantStyle {
  className: string;
  color: TextColor;
  isTabular?: boolean;
}

const VARIANTS = {
  display: {
    className: 'font-display text-[28px] leading-[36px]',
    color: 'strong',
  },
  title: {
    className: 'font-display text-[22px] leading-[28px]',
    color: 'strong',
  },
  heading: {
    className: 'font-display text-[18px] leading-[24px]',
    color: 'strong',
  },
  figure: {
    className: 'font-body-bold text-[26px] leading-[34px] tracking-[0.2px]',
    color: 'strong',
    isTabular: true,
  },
  amount: {
    className: 'font-body-bold text-[18px] leading-[24px] tracking-[0.2px]',
    color: 'strong',
    isTabular: true,
  },
  emphasis: {
    className: 'font-body-semibold text-[16px] leading-[22px] tracking-[0.2px]',
    color: 'strong',
  },
  body: {
    className: 'font-body text-[16px] leading-[23px] tracking-[0.2px]',
    color: 'plain',
  },
  label: {
    className: 'font-body-semibold text-[14px] leading-[20px] tracking-[0.2px]',
    color: 'plain',
  },
  caption: {
    className: 'font-body text-[14px] leading-[20px] tracking-[0.2px]',
    color: 'muted',
  },
  small: {
    className: 'font-body-semibold text-[12px] leading-[16px]',
    color: 'muted',
  },
} satisfies Record<string, VariantStyle>;

export type TypographyVariant = keyof typeof VARIANTS;

interface TypographyProps extends Omit<TextProps, 'style'> {
  variant?: TypographyVariant;
  color?: TextColor;
  ref?: Ref<Text>;
}

function Typography({
  variant = 'body',
  color,
  className,
  ...textProps
}: TypographyProps): ReactElement {
  const style: VariantStyle = VARIANTS[variant];
  return (
    <Text
      className={clsx(
        'min-w-0 max-w-full',
        style.className,
        TEXT_CLASSES[color ?? style.color],
        className,
      )}
      style={style.isTabular ? sharedStyles.tabularFigures : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}

export default memo(Typography);
