import { killWriterRepeatedly } from '../../bench/safety/killWriterRepeatedly';
import { createDatabasePath } from '../support/sqlite';

test('a killed writer leaves no torn action and loses none that it confirmed', async () => {
  const outcome = await killWriterRepeatedly(createDatabasePath(), 5);
  expect(outcome).toMatchObject({ lostCount: 0, tornCount: 0 });
  expect(outcome.confirmedCount).toBeGreaterThanOrEqual(5);
}, 180_000);
