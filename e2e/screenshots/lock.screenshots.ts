import { test } from '../support/fixtures';

test('app lock', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ switches: { unlock: 'unavailable' } });
  await phone.navigate('Security');
  await page.getByRole('alert').waitFor();
  await captureScreen('lock-setting-unavailable');

  await phone.setSwitches({ lifecycleState: 'background', unlock: 'succeed' });
  await phone.setSwitches({ lifecycleState: 'active' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await captureScreen('lock-setting');

  await phone.setSwitches({ lifecycleState: 'background', unlock: 'hang' });
  await captureScreen('lock-cover');

  await phone.setSwitches({
    lifecycleState: 'active',
    now: '2027-03-24T10:00',
  });
  await captureScreen('lock');

  await phone.setSwitches({ unlock: 'cancel' });
  await page.getByRole('alert').waitFor();
  await captureScreen('lock-cancelled');

  await page.getByRole('button', { name: /^Sign in with/ }).click();
  await captureScreen('lock-recovery');
});
