import { useMemo, useState, type ReactElement } from 'react';
import Separator from '../../../components/Separator';
import WindowedRows from '../../../components/WindowedRows';
import { toggleItem } from '../../../domain/collections';
import type { RecipeGraph } from '../../../domain/recipes/graph';
import {
  listOutlineRows,
  type OutlineRow,
} from '../../../domain/recipes/outline';
import LineHeading from '../LineHeading';
import Indent from './Indent';
import ScaledLineRow from './ScaledLineRow';
import WeighSubRecipeButton from './WeighSubRecipeButton';

interface ScaledLinesProps {
  graph: RecipeGraph;
  recipeId: string;
  /** The flour weight of which the recipe's own lines are shown as percents. */
  basisGrams: number | null;
}

/** One flat list, so that only the rows near the viewport are mounted, however many sub-recipes are expanded. */
export default function ScaledLines({
  graph,
  recipeId,
  basisGrams,
}: ScaledLinesProps): ReactElement {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const rows = useMemo(
    () => listOutlineRows(graph, recipeId, expandedIds),
    [graph, recipeId, expandedIds],
  );

  function renderContent(row: OutlineRow): ReactElement {
    if (row.kind === 'footer') {
      return (
        <WeighSubRecipeButton recipe={row.recipe} baseFactor={row.baseFactor} />
      );
    }
    return (
      <>
        {!row.isFirst && <Separator />}
        <LineHeading heading={row.heading} />
        <ScaledLineRow
          row={row}
          basisGrams={row.depth === 0 ? basisGrams : null}
          onToggle={() => setExpandedIds(ids => toggleItem(ids, row.id))}
        />
      </>
    );
  }

  return (
    <WindowedRows
      items={rows}
      renderRow={row => <Indent depth={row.depth}>{renderContent(row)}</Indent>}
    />
  );
}
