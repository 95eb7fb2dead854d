import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { usePalette } from '../hooks/usePalette';
import { useDevice } from '../hooks/useServices';
import ChecklistScreen from '../screens/checklist/ChecklistScreen';
import ChecklistTasksScreen from '../screens/checklist/ChecklistTasksScreen';
import CostEstimatorScreen from '../screens/costing/CostEstimatorScreen';
import MarginsScreen from '../screens/costing/MarginsScreen';
import PriceImpactScreen from '../screens/costing/PriceImpactScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import IngredientEditScreen from '../screens/inventory/IngredientEditScreen';
import InventoryListScreen from '../screens/inventory/InventoryListScreen';
import PriceHistoryScreen from '../screens/inventory/PriceHistoryScreen';
import DayPlanScreen from '../screens/plan/DayPlanScreen';
import OrderListScreen from '../screens/plan/OrderListScreen';
import LogEditScreen from '../screens/production/LogEditScreen';
import ProductionLogScreen from '../screens/production/ProductionLogScreen';
import RecipeEditScreen from '../screens/recipes/editor/RecipeEditScreen';
import RecipeListScreen from '../screens/recipes/RecipeListScreen';
import RecipeScalerScreen from '../screens/recipes/scaler/RecipeScalerScreen';
import WeighOutScreen from '../screens/recipes/WeighOutScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import DeliveryScreen from '../screens/stock/DeliveryScreen';
import StockHistoryScreen from '../screens/stock/StockHistoryScreen';
import StocktakeScreen from '../screens/stock/StocktakeScreen';
import ExportScreen from '../screens/transfer/ExportScreen';
import ImportIngredientsScreen from '../screens/transfer/ImportIngredientsScreen';
import PasteRecipeScreen from '../screens/transfer/PasteRecipeScreen';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

export default function RootStack(): ReactElement {
  const device = useDevice();
  const palette = usePalette();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.page },
  };
  return (
    <NavigationContainer
      theme={theme}
      onReady={device.hideSplash}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="RecipeList" component={RecipeListScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeScalerScreen} />
        <Stack.Screen name="RecipeEdit" component={RecipeEditScreen} />
        <Stack.Screen name="WeighOut" component={WeighOutScreen} />
        <Stack.Screen name="InventoryList" component={InventoryListScreen} />
        <Stack.Screen name="IngredientEdit" component={IngredientEditScreen} />
        <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
        <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
        <Stack.Screen name="Stocktake" component={StocktakeScreen} />
        <Stack.Screen name="OrderList" component={OrderListScreen} />
        <Stack.Screen name="DayPlan" component={DayPlanScreen} />
        <Stack.Screen name="ProductionLog" component={ProductionLogScreen} />
        <Stack.Screen name="LogEdit" component={LogEditScreen} />
        <Stack.Screen name="CostEstimator" component={CostEstimatorScreen} />
        <Stack.Screen name="Margins" component={MarginsScreen} />
        <Stack.Screen name="PriceImpact" component={PriceImpactScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="ChecklistTasks" component={ChecklistTasksScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="ImportIngredients"
          component={ImportIngredientsScreen}
        />
        <Stack.Screen name="PasteRecipe" component={PasteRecipeScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
