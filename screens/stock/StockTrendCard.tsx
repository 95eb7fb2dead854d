import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import DailyChart from '../../components/charts/DailyChart';
import Typography from '../../components/Typography';
import { formatAmount } from '../../domain/amounts';
import type { StockTrend } from '../../domain/stock/history';
import { formatCount, joinDetails } from '../../domain/text';

interface StockTrendCardProps {
  trend: StockTrend;
}

function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 0
    ? 'Less than a day left'
    : `About ${formatCount(daysLeft, 'day')} left`;
}

export default function StockTrendCard({
  trend,
}: StockTrendCardProps): ReactElement {
  const { ingredient, balances, dailyUsage, daysLeft } = trend;
  const formatQty = (qty: number): string => formatAmount(qty, ingredient.unit);
  const quantities = balances.map(({ qty }) => qty);
  return (
    <View className="gap-4 pb-3">
      <Typography variant="display">{ingredient.name}</Typography>
      <Card>
        <View>
          <Typography variant="figure">
            {formatQty(ingredient.stockQty)}
          </Typography>
          <Typography variant="caption">
            {daysLeft === null || dailyUsage === null
              ? 'in stock'
              : `${formatDaysLeft(daysLeft)}, at ${formatQty(dailyUsage)} a day`}
          </Typography>
        </View>
        <DailyChart
          points={balances.map(({ day, qty }) => ({ day, value: qty }))}
          threshold={ingredient.minQty}
        />
        <Typography variant="caption">
          {joinDetails(
            `End-of-day stock: lowest ${formatQty(Math.min(...quantities))}, highest ${formatQty(Math.max(...quantities))}`,
            ingredient.minQty > 0 &&
              `Dashed line: minimum ${formatQty(ingredient.minQty)}`,
          )}
        </Typography>
      </Card>
    </View>
  );
}
