import clsx from 'clsx';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import Typography from './Typography';

interface NoticeProps {
  message: string;
  tone?: Tone;
}

export default function Notice({
  message,
  tone = 'neutral',
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-field p-3', backgroundClass)}
    >
      <Icon icon={isAlert ? TriangleAlert : Info} color={color} size={20} />
      <Typography variant="caption" color={color} className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
