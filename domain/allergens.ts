/** The 14 allergens that UK and EU food law requires to be declared. */
export const ALLERGEN_LABELS = {
  celery: 'Celery',
  gluten: 'Cereals with gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
  treeNuts: 'Tree nuts',
};

export type Allergen = keyof typeof ALLERGEN_LABELS;
export const ALLERGENS = Object.keys(ALLERGEN_LABELS) as Allergen[];
