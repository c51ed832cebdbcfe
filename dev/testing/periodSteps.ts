import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from './userActions';

export function findPeriodPicker(periodName: string) {
  return screen.findByRole('button', { name: `Period: ${periodName}` });
}

/** Picks an option in the period sheet of the screen in front. */
export async function pressPeriodOption(periodName: string) {
  await pressButton(/^Period: /);
  await selectOption(new RegExp(`^${periodName}`));
}
