import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  ENTRY_COLUMNS,
  IS_NOT_DELETED,
} from '../../src/db/entries/expressions';
import type { RenderedApp } from './renderApp';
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

export function listStoredEntries({ database }: RenderedApp) {
  return database
    .selectFrom('entry')
    .select(ENTRY_COLUMNS)
    .where(IS_NOT_DELETED)
    .orderBy('sequence_number')
    .execute();
}
