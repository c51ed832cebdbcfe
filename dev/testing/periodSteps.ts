import { screen, userEvent } from '@testing-library/react-native';

export function findPeriodPicker(periodName: string) {
  return screen.findByRole('button', { name: `Period: ${periodName}` });
}

/** Picks an option in the period sheet of the screen in front. */
export async function pressPeriodOption(periodName: string) {
  await userEvent.press(
    await screen.findByRole('button', { name: /^Period: / }),
  );
  await userEvent.press(
    await screen.findByRole('radio', { name: new RegExp(`^${periodName}`) }),
  );
}
