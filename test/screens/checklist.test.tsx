import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addTask } from '../../domain/checklist/actions';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import {
  fillFields,
  flushUpdates,
  pressButtons,
  pressControl,
} from '../support/userActions';

let bakery;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  await bakery.runAction(addTask('morning', 'Fire the oven'));
  await renderApp(bakery);
  await pressButtons('Checklist');
  await pressControl('checkbox', 'Fire the oven');
});

test('undoing an untick restores the time', async () => {
  bakery.setTime('2027-03-10T09:00');
  await pressControl('checkbox', 'Fire the oven');
  expect(screen.getByText('0/1 done')).toBeOnTheScreen();
  await pressButtons('Undo');
  expect(screen.getByText('Done at 04:00')).toBeOnTheScreen();
});

test('the arrows stop at today', () => {
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test("a tap after midnight starts the new day and keeps yesterday's tick", async () => {
  bakery.setTime('2027-03-11T00:01');
  await pressControl('checkbox', 'Fire the oven');
  expect(screen.getByText('11 Mar 2027')).toBeOnTheScreen();
  expect(await bakery.repository.list('checklistTicks')).toMatchObject([
    { day: '2027-03-10' },
  ]);
});

test('the Dashboard starts a new day on resume', async () => {
  await pressButtons('Back');
  bakery.setTime('2027-03-11T04:00');
  await act(async () =>
    AppState.addEventListener.mock.calls.at(-1)[1]('active'),
  );
  await flushUpdates();
  expect(screen.getByText('0/1 done')).toBeOnTheScreen();
});

describe('editing tasks', () => {
  beforeEach(async () => {
    await pressButtons('Edit tasks', 'Add task');
    await fillFields({ Task: 'Unlock' });
    await pressButtons('Save');
  });

  test('reorders them', async () => {
    await pressButtons('Move Unlock up', 'Back');
    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('Unlock');
  });

  test('renames one', async () => {
    await pressButtons('Unlock');
    await fillFields({ Task: 'Open up' });
    await pressButtons('Save', 'Back');
    expect(screen.getByRole('checkbox', { name: 'Open up' })).toBeOnTheScreen();
  });

  test('deletes one', async () => {
    await pressButtons('Unlock', 'Delete', 'Back');
    expect(screen.getByText('1/1 done')).toBeOnTheScreen();
  });
});
