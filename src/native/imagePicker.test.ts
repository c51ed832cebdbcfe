import { launchImageLibrary } from 'react-native-image-picker';
import { contentByPath } from '../../dev/testing/native/fsMock';
import { imagePicker } from './imagePicker';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchMock = jest.mocked(launchImageLibrary);
const IMAGE = { uri: 'file:///Caches/my%20logo.heic', width: 40, height: 30 };

beforeEach(() => {
  contentByPath.set('/Caches/my logo.heic', 'pixels');
  launchMock.mockResolvedValue({ assets: [{ ...IMAGE, type: 'image/jpg' }] });
});

test('returns the image whatever its reported type', async () => {
  expect(await imagePicker.pickImage()).toEqual(IMAGE);
});

test('passes no option that makes the library decode the bitmap', async () => {
  await imagePicker.pickImage();

  expect(launchMock).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
  });
});

test('returns null when the user cancels', async () => {
  launchMock.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects when the library resolves with an error code', async () => {
  launchMock.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('permission');
});

test('rejects a URI without a file', async () => {
  contentByPath.clear();

  await expect(imagePicker.pickImage()).rejects.toThrow('no image file');
});
