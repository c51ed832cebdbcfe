import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import { pressPeriodOption } from '../../../dev/testing/periodSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function openSources(groupCount: number) {
  const app = await renderApp({
    entries: buildEntries(groupCount, index => ({ title: `Item ${index}` })),
  });
  await pressButton('See all sources');
  await screen.findByText(/^from [\d,]+ sources$/);
  return app;
}

it('lists the groups beyond the top four with their shares', async () => {
  await openSources(5);

  expect(
    await screen.findByRole('button', { name: 'Item 4, $10.00, 20%' }),
  ).toBeOnTheScreen();
});

it('mounts only a window of thousands of groups', async () => {
  await openSources(3000);

  const rows = await screen.findAllByRole('button', { name: /^Item/ });

  expect(rows.length).toBeLessThan(60);
});

it('pops to Activity when a group is pressed', async () => {
  await openSources(5);

  await pressButton(/^Item 4/);

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  expect(
    screen.queryByText('Where money came from', {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

it('shows an empty state for a period without groups', async () => {
  await openSources(5);

  await pressPeriodOption('Last month');

  expect(
    await screen.findByText('No money in for this period'),
  ).toBeOnTheScreen();
});

it('replaces the rows with an error when the aggregate fails', async () => {
  const app = await openSources(5);
  app.setSwitches({ databaseAggregate: 'fail' });

  await pressPeriodOption('This year');

  expect(
    await screen.findByText("Couldn't update your figures"),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Item 0/)).toBeNull();
});
