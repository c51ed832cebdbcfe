import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';

const HANGING_RESIZE_TIMEOUT_MS = 15_000;

async function finishSetup() {
  fillField('Business name', ' Corner Café ');
  await pressButton('Finish setup');
  await screen.findByText(
    'Log your first sale or cost',
    {},
    { timeout: HANGING_RESIZE_TIMEOUT_MS },
  );
}

describe('SetupScreen', () => {
  it('defaults the currency to that of the region', async () => {
    const app = await renderApp({
      profile: null,
      switches: { locale: 'en-NG' },
    });
    await finishSetup();
    expect(await getBusinessProfile(app.database)).toEqual({
      name: 'Corner Café',
      currency: 'NGN',
      contactLine: null,
      addressText: null,
      logoId: null,
    });
  });

  it('requires a business name', async () => {
    await renderApp({ profile: null });
    await pressButton('Finish setup');
    expect(screen.getByText('Enter your business name.')).toBeVisible();
  });

  it('stores a currency found by search', async () => {
    const app = await renderApp({ profile: null });
    await pressButton(/^Currency/);
    fillField('Search by name or code', 'yen');
    await selectOption('Japanese Yen');
    await finishSetup();
    expect((await getBusinessProfile(app.database)).currency).toBe('JPY');
  });

  it('stores a picked photo at 512 px', async () => {
    const app = await renderApp({ profile: null });
    await pressButton('Add a logo');
    await finishSetup();
    const { logoId } = await getBusinessProfile(app.database);
    expect(await getLogo(app.database, logoId)).toMatchObject({
      width: 512,
      height: 384,
    });
  });

  it.each(['fail', 'hang'])(
    'completes with a notice when the resize outcome is %s',
    async imageResize => {
      await renderApp({ profile: null, switches: { imageResize } });
      await pressButton('Add a logo');
      await finishSetup();
      expect(await screen.findByText(/couldn't use that photo/)).toBeVisible();
    },
  );
});
