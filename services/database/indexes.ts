import type { Row, TableName } from '../../domain/storage/tables';

const INDEXES: { [T in TableName]?: (keyof Row<T>)[][] } = {
  priceChanges: [['ingredientId', 'at', 'id']],
  stockAdjustments: [['ingredientId', 'sequence'], ['day'], ['logId']],
  recipeLines: [['recipeId'], ['ingredientId'], ['subRecipeId']],
  productionLogs: [
    ['producedOn', 'createdAt', 'id'],
    ['bakerKey', 'producedOn', 'createdAt', 'id'],
    ['recipeId'],
  ],
  planItems: [['day'], ['recipeId']],
  costEstimates: [['savedAt', 'id']],
  estimateItems: [['estimateId'], ['recipeId']],
  overheadLines: [['estimateId']],
  checklistTicks: [['day']],
};

export const CREATE_INDEXES_SQL = Object.entries(INDEXES)
  .flatMap(([table, indexes]) =>
    indexes.map(
      columns =>
        `create index "${table}_${columns.join('_')}" on "${table}" ("${columns.join('", "')}");`,
    ),
  )
  .join('');
