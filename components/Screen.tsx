import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton';
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame';
import Typography from './Typography';

export interface ScreenProps extends ScreenFrameProps {
  title: string;
  actions?: ReactNode;
}

/** A pushed screen: a top bar with Back, the content and an optional footer. */
export default function Screen({
  title,
  actions,
  footer,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();

  function goBack(): void {
    // A second tap can land while the screen is already animating out.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenFrame footer={footer}>
      <View className="min-h-16 flex-row items-center gap-1 px-2 py-2">
        <IconButton
          label="Back"
          icon={ArrowLeft}
          isRepeatable
          onPress={goBack}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-end">
          <Typography variant="title" role="heading" className="grow">
            {title}
          </Typography>
          {actions}
        </View>
      </View>
      {children}
    </ScreenFrame>
  );
}
