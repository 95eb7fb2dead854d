import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import CheckboxRow from '../../components/CheckboxRow';
import ProgressSummary from '../../components/ProgressSummary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Typography from '../../components/Typography';
import { formatServings, formatWeighedAmount } from '../../domain/amounts';
import { toggleItem } from '../../domain/collections';
import { getLineName } from '../../domain/recipes/graph';
import type { RecipeDetail } from '../../domain/recipes/queries';
import type { Scale } from '../../domain/recipes/scale';
import { getNewHeading } from '../../domain/recipes/totals';
import { getWeighOutId, type WeighOut } from '../../domain/recipes/weighOut';
import { useDraftWriter } from '../../hooks/useDraftWriter';
import type { Navigation } from '../../navigation/types';
import LineHeading from './LineHeading';

interface WeighOutListProps {
  detail: RecipeDetail;
  scale: Scale;
  initialTickedIds: string[];
}

export default function WeighOutList({
  detail: { formula, graph },
  scale,
  initialTickedIds,
}: WeighOutListProps): ReactElement {
  const { recipe, lines } = formula;
  const navigation = useNavigation<Navigation>();
  const [tickedLineIds, setTickedLineIds] = useState(initialTickedIds);
  const { scheduleWrite } = useDraftWriter(getWeighOutId(recipe.id), 0);
  const tickedCount = lines.filter(line =>
    tickedLineIds.includes(line.id),
  ).length;

  useEffect(() => {
    scheduleWrite({ scale, tickedLineIds } satisfies WeighOut);
    // Closing a weigh-out with no ticks leaves nothing to resume.
    return tickedLineIds.length === 0
      ? navigation.addListener('beforeRemove', () => scheduleWrite(null))
      : undefined;
  }, [navigation, scale, tickedLineIds, scheduleWrite]);

  function finishWithoutLog(): void {
    scheduleWrite(null);
    navigation.goBack();
  }

  return (
    <Screen
      title="Weigh-out"
      footer={
        <ActionButton
          label="Log Batch"
          onPress={() =>
            navigation.replace('LogEdit', { recipeId: recipe.id, scale })
          }
        />
      }
    >
      <ScrollContent>
        <View>
          <Typography variant="display">{recipe.name}</Typography>
          <Typography color="muted">
            {formatServings(scale.quantity, recipe.yieldLabel)}
          </Typography>
        </View>
        <ProgressSummary
          label={`${tickedCount} of ${lines.length} weighed`}
          fraction={tickedCount / lines.length}
        />
        <RowGroup>
          {lines.map((line, index) => (
            <View key={line.id}>
              <LineHeading heading={getNewHeading(lines, index)} />
              <CheckboxRow
                isLarge
                label={getLineName(graph, line)}
                value={formatWeighedAmount(line.qty * scale.factor, line.unit)}
                isChecked={tickedLineIds.includes(line.id)}
                onChange={() =>
                  setTickedLineIds(ids => toggleItem(ids, line.id))
                }
              />
            </View>
          ))}
        </RowGroup>
        <ActionButton
          label="Finish without logging"
          variant="text"
          onPress={finishWithoutLog}
        />
      </ScrollContent>
    </Screen>
  );
}
