import { createBakery, TODAY } from '../../test/support/createBakery';
import {
  addTask,
  moveTask,
  renameTask,
  setTaskActive,
  tickTask,
} from './actions';
import { readChecklist } from './queries';

const YESTERDAY = '2027-03-09';

let bakery, mop;
beforeEach(async () => {
  bakery = await createBakery();
  bakery.setTime(`${YESTERDAY}T04:00`);
  await bakery.runAction(addTask('closing', 'Sweep'));
  mop = await bakery.runAction(addTask('closing', 'Mop'));
  bakery.setTime(`${TODAY}T04:00`);
});

async function readTitles(day) {
  return (await readChecklist(bakery.repository, day, TODAY)).map(
    ({ title }) => title,
  );
}

describe.each([
  ['adding', () => addTask('morning', 'Unlock'), ['Unlock', 'Sweep', 'Mop']],
  ['renaming', () => renameTask(mop.id, 'Scrub'), ['Sweep', 'Scrub']],
  ['deleting', () => setTaskActive(mop.id, false), ['Sweep']],
])('%s a task', (_name, createAction, expectedTitles) => {
  beforeEach(() => bakery.runAction(createAction()));

  test('changes today', async () => {
    expect(await readTitles(TODAY)).toEqual(expectedTitles);
  });

  test('leaves a past day as it was', async () => {
    expect(await readTitles(YESTERDAY)).toEqual(['Sweep', 'Mop']);
  });
});

test('moves a task within its section', async () => {
  await bakery.runAction(moveTask(mop.id, 'closing', -1));
  expect(await readTitles(TODAY)).toEqual(['Mop', 'Sweep']);
});

test('keeps the first time when a task is ticked twice', async () => {
  const expectedTime = bakery.getCurrentTime().toISOString();
  await bakery.runAction(tickTask(mop.id, TODAY));
  bakery.setTime(`${TODAY}T05:00`);
  await bakery.runAction(tickTask(mop.id, TODAY));
  expect(await bakery.repository.list('checklistTicks')).toMatchObject([
    { doneAt: expectedTime },
  ]);
});

test('refuses a tick for a day that has ended', async () => {
  await expect(bakery.runAction(tickTask(mop.id, YESTERDAY))).rejects.toThrow(
    'A new day has started',
  );
});
