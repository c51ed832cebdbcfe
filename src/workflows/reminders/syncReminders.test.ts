import {
  createReminderScope,
  syncAtTime,
} from '../../../dev/testing/reminderScope';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { updateReminderSettings } from '../../db/reminders/reminderSettings';

const MONDAY = '2027-03-22T08:00';
const WEDNESDAY = '2027-03-24T08:00';

function listNudgeDaysThisWeek(notifications) {
  return notifications
    .filter(({ target }) => target.screen === 'addEntry')
    .filter(({ fireAt }) => fireAt < new Date('2027-03-29T00:00'))
    .map(({ fireAt }) => fireAt.getDate());
}

test('a week without an entry or a launch has exactly three nudges', async () => {
  const pending = await syncAtTime(await createReminderScope(), MONDAY);

  expect(listNudgeDaysThisWeek(pending)).toEqual([22, 23, 24]);
});

test('nudges that fired since the last sync count toward the limit', async () => {
  const scope = await createReminderScope();
  await syncAtTime(scope, MONDAY);

  const pending = await syncAtTime(scope, WEDNESDAY);

  expect(listNudgeDaysThisWeek(pending)).toEqual([24]);
});

test('nudges cancelled before their time do not count', async () => {
  const scope = await createReminderScope();
  await syncAtTime(scope, MONDAY);
  await updateReminderSettings(scope.database, { missedLogNudge: false });
  await syncAtTime(scope, MONDAY);
  await updateReminderSettings(scope.database, { missedLogNudge: true });

  const pending = await syncAtTime(scope, WEDNESDAY);

  expect(listNudgeDaysThisWeek(pending)).toEqual([24, 25, 26]);
});

test('a fired nudge is not repeated in a time zone to the west', async () => {
  setTimeZone('Europe/Berlin');
  const scope = await createReminderScope();
  await syncAtTime(scope, MONDAY);
  setTimeZone('America/Chicago');

  const pending = await syncAtTime(scope, '2027-03-22T15:00');

  expect(listNudgeDaysThisWeek(pending)).toEqual([23, 24]);
});

describe('a summary that was due at 09:00', () => {
  const SUMMARY_ID = 'summary-2027-03-15';

  async function syncAndListIds(scope, now) {
    return (await syncAtTime(scope, now)).map(({ id }) => id);
  }

  test('stays pending while the system may still deliver it', async () => {
    const scope = await createReminderScope();
    await syncAtTime(scope, MONDAY);

    const pendingIds = await syncAndListIds(scope, '2027-03-22T09:59');

    expect(pendingIds).toContain(SUMMARY_ID);
  });

  test('is cancelled after an hour', async () => {
    const scope = await createReminderScope();
    await syncAtTime(scope, MONDAY);

    const pendingIds = await syncAndListIds(scope, '2027-03-22T10:00');

    expect(pendingIds).not.toContain(SUMMARY_ID);
  });
});

test('an aggregate failure is reported and cancels outdated summaries', async () => {
  const scope = await createReminderScope();
  await syncAtTime(scope, MONDAY);
  scope.setSwitches({ databaseAggregate: 'fail' });

  expect(await syncAtTime(scope, MONDAY)).toEqual([]);
  expect(scope.services.crashReporter.reportedErrors).toHaveLength(1);
});

test('a sync that is aborted while it runs schedules nothing', async () => {
  const scope = await createReminderScope();
  const controller = new AbortController();

  const sync = syncAtTime(scope, MONDAY, { signal: controller.signal });
  controller.abort();

  expect(await sync).toEqual([]);
});

test('an unchanged schedule needs no database write', async () => {
  const scope = await createReminderScope();
  const expectedPending = await syncAtTime(scope, MONDAY);
  scope.setSwitches({ databaseWrite: 'fail' });

  expect(await syncAtTime(scope, MONDAY)).toEqual(expectedPending);
});
