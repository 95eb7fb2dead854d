import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import StackedBar from '../../components/charts/StackedBar';
import Section from '../../components/Section';
import SplitRow from '../../components/SplitRow';
import Typography from '../../components/Typography';
import { calculateCostBreakdown } from '../../domain/costing/costBreakdown';
import { formatPercent } from '../../domain/numbers/formatNumber';
import { joinDetails } from '../../domain/text';
import { useMoney } from '../../hooks/useMoney';
import { usePalette } from '../../hooks/usePalette';
import type { ColorName } from '../../theme/palette';
import type { EstimateFigures } from './EstimateFiguresProvider';

const SHARE_COLORS: ColorName[] = ['brand', 'success', 'strong', 'danger'];
const REMAINDER_COLOR: ColorName = 'outline';

export default function CostBreakdownSection({
  graph,
  costs,
}: Pick<EstimateFigures, 'graph' | 'costs'>): ReactElement | null {
  const palette = usePalette();
  const { formatMoney } = useMoney();
  const segments = calculateCostBreakdown(graph, costs).map((share, index) => ({
    ...share,
    fraction: share.cost / costs.totalCost,
    color: SHARE_COLORS[index] ?? REMAINDER_COLOR,
  }));
  if (segments.length < 2) {
    return null;
  }
  return (
    <Section title="Where the cost goes">
      <Card className="gap-3 p-4">
        <StackedBar segments={segments} height={20} />
        {segments.map(({ label, cost, fraction, color }) => (
          <View key={color} accessible className="flex-row items-center gap-2">
            <View
              className="h-3 w-3 rounded-full"
              style={{ backgroundColor: palette[color] }}
            />
            <SplitRow
              className="flex-1"
              value={joinDetails(
                formatMoney(cost),
                formatPercent(fraction * 100),
              )}
              valueVariant="label"
            >
              <Typography variant="caption" color="plain">
                {label}
              </Typography>
            </SplitRow>
          </View>
        ))}
      </Card>
    </Section>
  );
}
