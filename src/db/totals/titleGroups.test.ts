import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { findRisingCost, listTitleGroups } from './titleGroups';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

describe('listTitleGroups', () => {
  async function listSources(entries, limit?: number) {
    const database = await createTestDatabase({ entries });
    return listTitleGroups(database, { type: 'in', range: MARCH, limit });
  }

  it('groups titles that differ only in case and spaces', async () => {
    const titles = ['Rice', 'rice ', 'RICE', 'Rice cakes'];

    expect(await listSources(titles.map(title => ({ title })))).toMatchObject([
      { titleKey: 'rice', entryCount: 3, totalMinor: 3000n },
      { titleKey: 'rice cakes', entryCount: 1, totalMinor: 1000n },
    ]);
  });

  it('uses the spelling of the newest entry', async () => {
    const groups = await listSources([
      { title: 'RICE', date: '2027-03-20' },
      { title: 'Rice', date: '2027-03-20' },
      { title: 'rice', date: '2027-03-02' },
    ]);

    expect(groups).toMatchObject([{ title: 'Rice' }]);
  });

  it('excludes the other type and dates outside the range', async () => {
    const groups = await listSources([
      {},
      { type: 'out' },
      { date: '2027-04-01' },
    ]);

    expect(groups).toMatchObject([{ entryCount: 1 }]);
  });

  it('returns the numerically largest groups up to the limit', async () => {
    const entries = [
      { title: 'Buns', amountMinor: 800 },
      { title: 'Cake', amountMinor: 900 },
      { title: 'Pie', amountMinor: 1000 },
    ];

    expect(await listSources(entries, 2)).toMatchObject([
      { title: 'Pie' },
      { title: 'Cake' },
    ]);
  });
});

describe('findRisingCost', () => {
  async function seedAndFindRisingCost(costs: [string, string, number][]) {
    const database = await createTestDatabase({
      entries: costs.map(([title, date, amountMinor]) => ({
        type: 'out',
        title,
        date,
        amountMinor,
      })),
    });
    return findRisingCost(database, {
      currentRange: { start: '2027-03-01', end: '2027-03-24' },
      previousRange: { start: '2027-02-01', end: '2027-02-24' },
    });
  }

  it('ranks by the increase in money, not in percent', async () => {
    const cost = await seedAndFindRisingCost([
      ['Stock', '2027-02-10', 1000],
      ['Stock', '2027-03-10', 1500],
      ['Bags', '2027-02-10', 10],
      ['Bags', '2027-03-10', 100],
    ]);

    expect(cost).toEqual({
      title: 'Stock',
      previousMinor: 1000n,
      currentMinor: 1500n,
    });
  });

  it('ignores a cost that is absent from the previous range', async () => {
    const cost = await seedAndFindRisingCost([
      ['Oven', '2027-02-26', 100],
      ['Oven', '2027-03-10', 9000],
    ]);

    expect(cost).toBeNull();
  });

  it('ignores an unchanged cost', async () => {
    const cost = await seedAndFindRisingCost([
      ['Rent', '2027-02-01', 650],
      ['Rent', '2027-03-01', 650],
    ]);

    expect(cost).toBeNull();
  });
});
