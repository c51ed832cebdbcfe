import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { SampleCards } from './SampleCards';

async function renderSampleCards({ locale = 'en-US', height = 400 }) {
  await renderApp({ isSignedIn: false, switches: { locale } });
  fireEvent(screen.UNSAFE_getByType(SampleCards).children[0], 'layout', {
    nativeEvent: { layout: { width: 326, height } },
  });
}

function queryCardText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

test.each([
  ['en-US', '$72.10'],
  ['en-NG', '₦72.10'],
  ['en-JP', '¥7,210'],
])('the sample profit in %s is %s', async (locale, expected) => {
  await renderSampleCards({ locale });

  expect(queryCardText(expected)).not.toBeNull();
});

test('the sample cards are omitted where they would be illegible', async () => {
  await renderSampleCards({ height: 100 });

  expect(queryCardText("Today's profit")).toBeNull();
});
