import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import ScaledLineRow, { type ScaledLineRowProps } from './ScaledLineRow';
import Touchable from '../../../components/Touchable';
import WeighSubRecipeButton, {
  type WeighSubRecipeButtonProps,
} from './WeighSubRecipeButton';

interface SubRecipeRowProps
  extends ScaledLineRowProps, WeighSubRecipeButtonProps, PropsWithChildren {}

/** A line that unfolds to `children`, the sub-recipe's own lines. */
export default function SubRecipeRow({
  recipe,
  baseFactor,
  children,
  ...rowProps
}: SubRecipeRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="active:opacity-60"
      >
        <ScaledLineRow
          {...rowProps}
          icon={isExpanded ? ChevronUp : ChevronDown}
        />
      </Touchable>
      {isExpanded && (
        <View className="mb-3 border-l-2 border-divider pl-3">
          {children}
          <WeighSubRecipeButton recipe={recipe} baseFactor={baseFactor} />
        </View>
      )}
    </>
  );
}
