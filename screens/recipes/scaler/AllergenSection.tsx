import type { ReactElement } from 'react';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ValueRow from '../../../components/ValueRow';
import { ALLERGEN_LABELS } from '../../../domain/allergens';
import { joinNames } from '../../../domain/names';
import type { RecipeGraph } from '../../../domain/recipes/graph';
import { collectAllergens } from '../../../domain/recipes/recipeAllergens';

interface AllergenSectionProps {
  graph: RecipeGraph;
  recipeId: string;
}

export default function AllergenSection({
  graph,
  recipeId,
}: AllergenSectionProps): ReactElement | null {
  const { found, uncheckedNames, hasCheckedIngredient } = collectAllergens(
    graph,
    recipeId,
  );
  if (!hasCheckedIngredient) {
    return null;
  }
  const isComplete = uncheckedNames.length === 0;
  return (
    <Section
      title="Allergens"
      caption="From the ingredients only, not from cross-contact in the kitchen."
    >
      <RowGroup>
        {found.map(({ allergen, sources }) => (
          <ValueRow
            key={allergen}
            label={ALLERGEN_LABELS[allergen]}
            caption={`From ${joinNames(sources)}`}
          />
        ))}
      </RowGroup>
      {!isComplete && (
        <Notice
          tone="warning"
          message={`This list is incomplete. Not checked: ${uncheckedNames.join(', ')}`}
        />
      )}
      {isComplete && found.length === 0 && (
        <Notice message="None of the 14 allergens is recorded for these ingredients." />
      )}
    </Section>
  );
}
