import { screen } from '@testing-library/react-native';
import { buildLogo } from '../../../dev/sampleData/factories';
import { saveForm } from '../../../dev/testing/entryForm';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';
import { getBusinessProfile } from '../../db/profile/businessProfile';

const LOGO = buildLogo();

async function openProfile(options) {
  const app = await renderApp(options);
  app.navigate('BusinessProfile');
  await screen.findByLabelText('Business name');
  return app;
}

async function selectEuro() {
  await pressButton(/^Currency/);
  fillField('Search currencies', 'EUR');
  await selectOption('Euro');
}

describe('BusinessProfileScreen', () => {
  it('changes the currency of an empty journal without a confirmation', async () => {
    const app = await openProfile();
    await selectEuro();
    await saveForm();
    expect((await getBusinessProfile(app.database)).currency).toBe('EUR');
  });

  it.each([
    ['Change currency', 'EUR'],
    ['Cancel', 'USD'],
  ])(
    'after "%s" on the relabel warning stores %s',
    async (answer, currency) => {
      const app = await openProfile({ entries: [{}] });
      await selectEuro();
      await pressButton('Save');
      await screen.findByText(/relabelled, not converted/);
      await pressButton(answer);
      expect((await getBusinessProfile(app.database)).currency).toBe(currency);
    },
  );

  it('keeps only the new logo after a replacement', async () => {
    const app = await openProfile({ logo: LOGO });
    await pressButton('Replace logo');
    await saveForm();
    expect(
      await app.database.selectFrom('logo').select('width').execute(),
    ).toEqual([{ width: 512 }]);
  });

  it('keeps the stored logo when its replacement fails', async () => {
    const app = await openProfile({
      logo: LOGO,
      switches: { imageResize: 'fail' },
    });
    await pressButton('Replace logo');
    await saveForm();
    expect((await getBusinessProfile(app.database)).logoId).toBe(LOGO.id);
  });

  it('deletes a removed logo', async () => {
    const app = await openProfile({ logo: LOGO });
    await pressButton('Remove logo');
    await saveForm();
    expect(
      await app.database.selectFrom('logo').select('id').execute(),
    ).toEqual([]);
  });
});
