import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Percent from 'lucide-react-native/icons/percent';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Navigation } from '../../navigation/types';
import ShortcutTile from './ShortcutTile';

const MAIN_SHORTCUTS = [
  { route: 'RecipeList', label: 'Recipes', icon: BookOpen, tone: 'brand' },
  { route: 'InventoryList', label: 'Inventory', icon: Wheat, tone: 'warning' },
  {
    route: 'ProductionLog',
    label: 'Production Log',
    icon: NotebookPen,
    tone: 'success',
  },
  {
    route: 'CostEstimator',
    label: 'Cost Estimator',
    icon: Calculator,
    tone: 'warning',
  },
  { route: 'Checklist', label: 'Checklist', icon: ListChecks, tone: 'success' },
] as const;

const EXTRA_SHORTCUTS = [
  { route: 'DayPlan', label: 'Day plan', icon: CalendarDays, tone: 'brand' },
  {
    route: 'OrderList',
    label: 'Order list',
    icon: ShoppingBasket,
    tone: 'warning',
  },
  { route: 'Delivery', label: 'Delivery', icon: Truck, tone: 'success' },
  {
    route: 'Stocktake',
    label: 'Stocktake',
    icon: ClipboardList,
    tone: 'warning',
  },
  { route: 'Margins', label: 'Margins', icon: Percent, tone: 'success' },
  { route: 'Reports', label: 'Reports', icon: ChartColumn, tone: 'brand' },
] as const;

export default function ShortcutGrid(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderShortcuts(
    shortcuts: typeof MAIN_SHORTCUTS | typeof EXTRA_SHORTCUTS,
  ): ReactElement[] {
    return shortcuts.map(({ route, ...tileProps }) => (
      <ShortcutTile
        key={route}
        {...tileProps}
        onPress={() => navigation.navigate(route)}
      />
    ));
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {renderShortcuts(MAIN_SHORTCUTS)}
      <ShortcutTile
        label={isExpanded ? 'Less' : 'More'}
        icon={isExpanded ? ChevronUp : Ellipsis}
        tone="neutral"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && renderShortcuts(EXTRA_SHORTCUTS)}
    </View>
  );
}
