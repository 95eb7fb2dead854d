import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import type { Tone } from '../../theme/tones';

/** Above this font scale, the labels need two columns instead of three. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface ShortcutTileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export default function ShortcutTile({
  label,
  icon,
  tone,
  onPress,
}: ShortcutTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className={`grow active:opacity-70 ${fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 'basis-[45%]' : 'basis-[30%]'}`}
    >
      <Card className="grow items-center gap-1.5 px-1 py-3">
        <IconTile icon={icon} tone={tone} />
        <Typography variant="label" className="my-auto text-center">
          {label}
        </Typography>
      </Card>
    </Touchable>
  );
}
