import { buildEntry } from '../../../dev/sampleData/factories';
import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { deleteEntries } from '../entries/deletion';
import { createEntry } from '../entries/entries';
import {
  dismissBackupReminder,
  isBackupReminderDue,
  recordBackup,
  recordExport,
} from './backupStatus';

describe('isBackupReminderDue', () => {
  let database;

  beforeEach(async () => {
    database = await createTestDatabase();
  });

  function logEntry(localTime, date = localTime.slice(0, 10)) {
    return createEntry(database, buildEntry({ date }), new Date(localTime));
  }

  async function recordSharedBackup(localTime) {
    await recordExport(database, new Date(localTime));
    await recordBackup(database);
  }

  it('becomes due 30 days after the first entry', async () => {
    await logEntry('2027-01-01T10:00');
    expect(await isBackupReminderDue(database, '2027-01-30')).toBe(false);
    expect(await isBackupReminderDue(database, '2027-01-31')).toBe(true);
  });

  it('counts from the first entry after the last backup', async () => {
    await logEntry('2027-01-01T10:00');
    await recordSharedBackup('2027-01-02T10:00');
    await logEntry('2027-03-01T10:00');
    expect(await isBackupReminderDue(database, '2027-03-30')).toBe(false);
    expect(await isBackupReminderDue(database, '2027-03-31')).toBe(true);
  });

  it('is not due while the last backup has every entry', async () => {
    await logEntry('2027-01-01T10:00');
    await recordSharedBackup('2027-01-01T11:00');
    expect(await isBackupReminderDue(database, '2027-06-01')).toBe(false);
  });

  it('counts an entry logged later on the day of the backup', async () => {
    await recordSharedBackup('2027-01-01T11:00');
    await logEntry('2027-01-01T12:00');
    expect(await isBackupReminderDue(database, '2027-01-31')).toBe(true);
  });

  it('counts a backdated entry once the backup is 30 days old', async () => {
    await recordSharedBackup('2027-01-01T11:00');
    await logEntry('2027-01-02T12:00', '2022-05-01');
    expect(await isBackupReminderDue(database, '2027-01-30')).toBe(false);
    expect(await isBackupReminderDue(database, '2027-01-31')).toBe(true);
  });

  it('ignores an export that was not shared', async () => {
    await logEntry('2027-01-01T10:00');
    await recordExport(database, new Date('2027-01-30T10:00'));
    expect(await isBackupReminderDue(database, '2027-01-31')).toBe(true);
  });

  it('ignores deleted entries', async () => {
    await recordSharedBackup('2027-01-01T09:00');
    const { id } = await logEntry('2027-01-01T10:00');
    await deleteEntries(database, [id], new Date('2027-01-20T10:00'));
    expect(await isBackupReminderDue(database, '2027-01-31')).toBe(false);
  });

  it('is due again 30 days after a dismissal', async () => {
    await logEntry('2027-01-01T10:00');
    await dismissBackupReminder(database, new Date('2027-03-01T10:00'));
    expect(await isBackupReminderDue(database, '2027-03-30')).toBe(false);
    expect(await isBackupReminderDue(database, '2027-03-31')).toBe(true);
  });

  it('reads entries in storage order, without a sort', async () => {
    await recordSharedBackup('2027-01-01T09:00');
    const plan = await getQueryPlan(database, monitoredDatabase =>
      isBackupReminderDue(monitoredDatabase, '2027-01-31'),
    );
    expect(plan).toBe('SCAN backup_status\nSCAN entry');
  });
});
