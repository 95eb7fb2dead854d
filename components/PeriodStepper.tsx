import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton';
import Touchable from './Touchable';
import Typography from './Typography';

interface PeriodStepperProps {
  /** Completes the buttons' names: "Previous day". */
  periodName: string;
  title: string;
  caption?: string;
  hasNext?: boolean;
  onStep: (offset: -1 | 1) => void;
  onPressTitle?: () => void;
}

export default function PeriodStepper({
  periodName,
  title,
  caption,
  hasNext = true,
  onStep,
  onPressTitle,
}: PeriodStepperProps): ReactElement {
  const heading = (
    <View className="min-h-12 justify-center">
      <Typography
        variant="heading"
        color={onPressTitle && 'brand'}
        className="text-center"
      >
        {title}
      </Typography>
      {caption ? (
        <Typography variant="caption" className="text-center">
          {caption}
        </Typography>
      ) : null}
    </View>
  );
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        label={`Previous ${periodName}`}
        icon={ChevronLeft}
        isRepeatable
        tone="neutral"
        onPress={() => onStep(-1)}
      />
      <View className="flex-1">
        {onPressTitle ? (
          <Touchable
            role="button"
            accessibilityHint="Choose a date"
            onPress={onPressTitle}
            className="active:opacity-60"
          >
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </View>
      <IconButton
        label={`Next ${periodName}`}
        icon={ChevronRight}
        isRepeatable
        tone="neutral"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
