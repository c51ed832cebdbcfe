import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/Caches/1.png'),
}));

const viewRef = { current: null };

test('captures with renderInContext and no size options', async () => {
  await viewCapture.captureView(viewRef);

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, {
    format: 'png',
    result: 'tmpfile',
    useRenderInContext: true,
  });
});

test.each(['/My Caches/1.png', 'file:///My%20Caches/1.png'])(
  'returns a plain path for the result %s',
  async result => {
    jest.mocked(captureRef).mockResolvedValueOnce(result);

    expect(await viewCapture.captureView(viewRef)).toBe('/My Caches/1.png');
  },
);
