import type { ReactElement } from 'react';
import Disclosure from '../../../components/Disclosure';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ValueRow from '../../../components/ValueRow';
import { formatPercent } from '../../../domain/numbers/formatNumber';
import type { BakersPercent } from '../../../domain/recipes/bakersPercent';
import type { Result } from '../../../domain/result';
import ScaledAmount from './ScaledAmount';

interface BakersPercentSectionProps {
  bakersPercent: BakersPercent;
}

function renderPercent(label: string, percent: Result<number>): ReactElement {
  return percent.ok ? (
    <ValueRow label={label} value={formatPercent(percent.value)} />
  ) : (
    <ValueRow label={label} caption={`Not shown. ${percent.message}`} />
  );
}

export default function BakersPercentSection({
  bakersPercent,
}: BakersPercentSectionProps): ReactElement {
  const {
    basisGrams,
    hasOwnFlour,
    totalFlourGrams,
    hydrationPct,
    prefermentedPct,
    overallFormula,
  } = bakersPercent;
  const hasSubRecipes = overallFormula.length > 0;
  return (
    <Section
      title="Baker's percent"
      caption={
        hasSubRecipes
          ? `These count what is inside sub-recipes. The lines above are percents of ${hasOwnFlour ? "the recipe's own" : 'the overall'} flour.`
          : undefined
      }
    >
      <RowGroup>
        {!basisGrams.ok && renderPercent('Line percents', basisGrams)}
        {totalFlourGrams.ok && (
          <ValueRow
            label="Overall flour"
            badge={<ScaledAmount baseQty={totalFlourGrams.value} unit="g" />}
          />
        )}
        {renderPercent('Hydration', hydrationPct)}
        {prefermentedPct &&
          renderPercent('Prefermented flour', prefermentedPct)}
      </RowGroup>
      {hasSubRecipes && (
        <Disclosure label="Overall formula">
          <RowGroup>
            {overallFormula.map(({ id, name, percent }) => (
              <ValueRow key={id} label={name} value={formatPercent(percent)} />
            ))}
          </RowGroup>
        </Disclosure>
      )}
    </Section>
  );
}
