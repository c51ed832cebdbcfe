import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from './userActions';

export async function pressKeys(...keyNames: string[]) {
  for (const name of keyNames) {
    await userEvent.press(screen.getByLabelText(name));
  }
}

/** Presses Save and waits until the form has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
}
