import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import type { ColorName } from '../theme/palette';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

function Icon({
  icon: Glyph,
  color = 'plain',
  size = 22,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}

export default memo(Icon);
