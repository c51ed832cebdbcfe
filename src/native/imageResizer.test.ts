import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/Caches/1.png',
    uri: 'file:///Caches/1.png',
    width: 512,
    height: 384,
  })),
}));

const PHOTO = { uri: 'file:///photo.heic', width: 8000, height: 6000 };
const OPTIONS = { maxSideLength: 512, format: 'png' } as const;

test('returns the path and size of the resized file', async () => {
  expect(await imageResizer.resizeImage(PHOTO, OPTIONS)).toEqual({
    filePath: '/Caches/1.png',
    width: 512,
    height: 384,
  });
});

test('requests a downscale without metadata', async () => {
  await imageResizer.resizeImage(PHOTO, OPTIONS);

  expect(NativeImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    PHOTO.uri,
    512,
    512,
    'PNG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('rejects an image whose shorter side would round to 0', async () => {
  await expect(
    imageResizer.resizeImage({ ...PHOTO, height: 2 }, OPTIONS),
  ).rejects.toThrow(RangeError);
});
