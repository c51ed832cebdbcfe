import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishSetup } from '../../../dev/testing/accountSteps';
import { registerCleanup } from '../../../dev/testing/cleanup';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';

const PHOTO_NOTICE = /couldn't use that photo/;

describe('SetupScreen', () => {
  it('stores the trimmed name, and null for each optional field', async () => {
    const app = await renderApp({ profile: null });
    await finishSetup(' Corner Café ');
    expect(await getBusinessProfile(app.database)).toEqual({
      name: 'Corner Café',
      currency: 'USD',
      contactLine: null,
      addressText: null,
      logoId: null,
    });
  });

  it('defaults the currency to that of the region', async () => {
    const app = await renderApp({
      profile: null,
      switches: { locale: 'en-NG' },
    });
    await finishSetup();
    expect((await getBusinessProfile(app.database)).currency).toBe('NGN');
  });

  it('requires a business name', async () => {
    await renderApp({ profile: null });
    await pressButton('Finish setup');
    expect(screen.getByText('Enter your business name.')).toBeVisible();
  });

  it('stores a currency found by search', async () => {
    const app = await renderApp({ profile: null });
    await pressButton(/^Currency/);
    fillField('Search currencies', 'yen');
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

  it('completes with a notice if the resize fails', async () => {
    await renderApp({ profile: null, switches: { imageResize: 'fail' } });
    await pressButton('Add a logo');
    await finishSetup();
    expect(await screen.findByText(PHOTO_NOTICE)).toBeVisible();
  });

  it('completes with a notice after 4 seconds if the resize hangs', async () => {
    await renderApp({ profile: null, switches: { imageResize: 'hang' } });
    await pressButton('Add a logo');
    fillField('Business name', 'Corner Café');
    jest.useFakeTimers();
    registerCleanup(jest.useRealTimers);

    fireEvent.press(screen.getByRole('button', { name: 'Finish setup' }));
    await act(() => jest.advanceTimersByTimeAsync(4000));

    await screen.findByText('Log your first sale or cost');
    expect(await screen.findByText(PHOTO_NOTICE)).toBeVisible();
  });
});
