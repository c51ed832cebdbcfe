import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../dev/testing/userActions';
import { version } from '../../../package.json';
import { DARK_THEME } from '../../styles/themes';

async function openSettings() {
  const app = await renderApp();
  app.navigate('Tabs', { screen: 'Settings' });
  return app;
}

describe('SettingsScreen', () => {
  it('keeps the selected appearance after a relaunch', async () => {
    const app = await openSettings();
    await pressButton(/Appearance/);
    await selectOption('Dark');
    await app.relaunch();
    expect(await screen.findByText('Log your first sale or cost')).toHaveStyle({
      color: DARK_THEME.colors.textPrimary,
    });
  });

  it('applies the selected appearance to native views', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();
    await pressButton(/Appearance/);
    await selectOption('Dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('shows the version in About', async () => {
    await openSettings();
    await pressButton(/About/);
    expect(await screen.findByText(`Version ${version}`)).toBeVisible();
  });
});
