import { screen } from '@testing-library/react-native';
import { createSqliteBakery, renderApp } from '../support/renderApp';

test.each([
  ['2027-04-08', false],
  ['2027-04-09', true],
])('on %s, work from 10 March prompts a backup: %s', async (day, expected) => {
  const bakery = await createSqliteBakery();
  await bakery.logProduct({});
  bakery.setTime(`${day}T04:00`);
  await renderApp(bakery);
  expect(screen.queryByText('Time for a backup') !== null).toBe(expected);
});
