import type { ReactElement } from 'react';
import Separator from '../../../components/Separator';
import WindowedRows from '../../../components/WindowedRows';
import { calculateLinePercent } from '../../../domain/recipes/bakersPercent';
import { calculateSubRecipeFactor } from '../../../domain/recipes/expandRecipes';
import {
  getFormula,
  getLineName,
  type RecipeGraph,
} from '../../../domain/recipes/graph';
import type { RecipeLine } from '../../../domain/recipes/records';
import { ROW_HEIGHT } from '../../../theme/layout';
import LineHeading from '../LineHeading';
import ScaledLineRow from './ScaledLineRow';
import SubRecipeRow from './SubRecipeRow';

interface ScaledLinesProps {
  graph: RecipeGraph;
  lines: RecipeLine[];
  /** Batches of these lines in one batch of the top-level recipe. */
  baseFactor?: number;
  basisGrams?: number | null;
}

export default function ScaledLines({
  graph,
  lines,
  baseFactor = 1,
  basisGrams = null,
}: ScaledLinesProps): ReactElement {
  function renderLine(line: RecipeLine): ReactElement {
    const rowProps = {
      name: getLineName(graph, line),
      baseQty: line.qty * baseFactor,
      unit: line.unit,
      percent: calculateLinePercent(line, basisGrams),
    };
    if (line.subRecipeId === null) {
      return <ScaledLineRow {...rowProps} />;
    }
    const formula = getFormula(graph, line.subRecipeId);
    const subRecipeFactor =
      baseFactor * calculateSubRecipeFactor(formula, line);
    return (
      <SubRecipeRow
        {...rowProps}
        recipe={formula.recipe}
        baseFactor={subRecipeFactor}
      >
        <ScaledLines
          graph={graph}
          lines={formula.lines}
          baseFactor={subRecipeFactor}
        />
      </SubRecipeRow>
    );
  }

  return (
    <WindowedRows
      items={lines}
      estimatedRowHeight={ROW_HEIGHT}
      renderRow={(line, index) => (
        <>
          {index > 0 && <Separator />}
          <LineHeading lines={lines} index={index} />
          {renderLine(line)}
        </>
      )}
    />
  );
}
