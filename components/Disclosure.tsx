import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface DisclosureProps extends PropsWithChildren {
  label?: string;
  /** Says what is inside. */
  caption?: string;
  /** Expands the content, for example to reveal an error in it. */
  mustExpand?: boolean;
}

export default function Disclosure({
  label = 'More',
  caption,
  mustExpand = false,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (mustExpand && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <View className="gap-4">
      <Touchable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        accessibilityHint={caption}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 active:opacity-60"
      >
        <View className="flex-1">
          <Typography variant="emphasis" color="brand">
            {label}
          </Typography>
          {caption ? (
            <Typography variant="caption">{caption}</Typography>
          ) : null}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="brand" />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}
