import { Q } from '@nozbe/watermelondb';
import type { Comparison, Query } from '../../domain/storage/reader';

type Operand = string | number;
const RANGE_OPERATORS = ['gt', 'gte', 'lt', 'lte'] as const;

function toConditions(column: string, condition: unknown): Q.Where[] {
  if (condition === undefined) {
    return [];
  }
  if (condition === null || typeof condition !== 'object') {
    return [Q.where(column, condition as Q.Value)];
  }
  const comparison: Comparison<Operand> = condition;
  const conditions = RANGE_OPERATORS.flatMap(operator => {
    const operand = comparison[operator];
    return operand === undefined ? [] : [Q.where(column, Q[operator](operand))];
  });
  if (comparison.oneOf) {
    conditions.push(
      Q.where(column, Q.oneOf([...comparison.oneOf] as Q.NonNullValues)),
    );
  }
  return conditions;
}

/**
 * Encodes (a, b) > (x, y) as `a >= x and (a > x or b > y)`. The leading
 * inclusive bound lets SQLite seek to the cursor in the index.
 */
function toCursorCondition<R>({
  orderBy = [],
  descending,
  after,
}: Query<R>): Q.Where | null {
  if (!after) {
    return null;
  }
  const [exclusive, inclusive] = descending ? [Q.lt, Q.lte] : [Q.gt, Q.gte];
  return orderBy.reduceRight<Q.Where | null>((tieBreaker, column) => {
    const value = after[column] as Operand;
    const isPastCursor = Q.where(column, exclusive(value));
    return tieBreaker
      ? Q.and(Q.where(column, inclusive(value)), Q.or(isPastCursor, tieBreaker))
      : isPastCursor;
  }, null);
}

export function toClauses<R>(query: Query<R>): Q.Clause[] {
  const { where = {}, orderBy = [], descending, limit } = query;
  const cursorCondition = toCursorCondition(query);
  return [
    ...(cursorCondition ? [cursorCondition] : []),
    ...Object.entries(where).flatMap(([column, condition]) =>
      toConditions(column, condition),
    ),
    ...orderBy.map(column => Q.sortBy(column, descending ? Q.desc : Q.asc)),
    ...(limit === undefined ? [] : [Q.take(limit)]),
  ];
}
