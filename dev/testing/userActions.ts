import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Switches } from '../standIns/switches';
import type { RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function toggleSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

export async function expectSwitch(name: string, isOn: boolean) {
  await screen.findByRole('switch', { name, checked: isOn });
}

/** Applies `changes` while the app is in the background, then returns to it. */
export function returnFromBackground(
  app: RenderedApp,
  changes: Partial<Switches> = {},
) {
  app.setSwitches({ lifecycleState: 'background' });
  app.setSwitches(changes);
  app.setSwitches({ lifecycleState: 'active' });
}
