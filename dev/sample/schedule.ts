import type { ChecklistSection } from '../../domain/checklist/records';

export const SAMPLE_TASKS: {
  section: ChecklistSection;
  title: string;
  hour: number;
}[] = [
  { section: 'morning', title: 'Check fridge temperatures', hour: 4 },
  { section: 'morning', title: 'Fire the deck oven', hour: 4.3 },
  { section: 'morning', title: 'Feed the mother', hour: 5.5 },
  { section: 'morning', title: 'Set out allergen labels', hour: 6.5 },
  { section: 'midday', title: 'Shape and retard for tomorrow', hour: 11.5 },
  { section: 'midday', title: 'Sanitise benches', hour: 13 },
  { section: 'closing', title: 'Mix levain and poolish', hour: 15.5 },
  { section: 'closing', title: 'Clean mixer and floors', hour: 16.2 },
  { section: 'closing', title: 'Ovens off, doors locked', hour: 17 },
];

/** A product is baked on every `interval`-th day. */
export const SAMPLE_BAKES = [
  {
    name: 'Country sourdough',
    quantity: 36,
    interval: 1,
    bakerName: 'Inès',
    hour: 5,
  },
  { name: 'Baguette', quantity: 48, interval: 1, bakerName: 'Sam', hour: 6 },
  {
    name: 'Croissant',
    quantity: 60,
    interval: 1,
    bakerName: 'Noor',
    hour: 6.7,
  },
  {
    name: 'Seeded rye',
    quantity: 8,
    interval: 3,
    bakerName: 'Inès',
    hour: 7.5,
  },
  {
    name: 'Cardamom bun',
    quantity: 48,
    interval: 4,
    bakerName: 'Noor',
    hour: 8,
  },
  {
    name: 'Chocolate tart',
    quantity: 16,
    interval: 5,
    bakerName: 'Sam',
    hour: 9.5,
  },
];
