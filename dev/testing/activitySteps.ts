import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';

/** A row's accessible name is its title, a comma and a signed amount. */
const ROW_NAME_PATTERN = /, [+−]/;

export async function renderActivity(
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  app.navigate('Tabs', { screen: 'Activity' });
  return app;
}

/** Returns the titles from top to bottom. */
export function getRowTitles(): string[] {
  return screen
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map(row => row.props['aria-label'].split(ROW_NAME_PATTERN)[0]);
}

/** FlashList recycles its cells, so their order in the tree is arbitrary. */
function getListIndex(element: ReturnType<typeof screen.getByRole>): number {
  return element.props.index ?? getListIndex(element.parent!);
}

export function expectRowTitles(expectedTitles: string[]): Promise<void> {
  return waitFor(() => expect(getRowTitles()).toEqual(expectedTitles));
}

export async function longPressRow(entryId: string): Promise<void> {
  await screen.findAllByLabelText(ROW_NAME_PATTERN);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`longPress-${entryId}`)),
  );
}
