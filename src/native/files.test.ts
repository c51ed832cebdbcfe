import { contentByPath } from '../../dev/testing/native/fsMock';
import { files } from './files';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);

beforeEach(() => contentByPath.clear());

test('appendText adds to a written file', async () => {
  await files.writeFile('/Caches/entries.csv', 'header\n', 'utf8');
  await files.appendText('/Caches/entries.csv', 'row\n');

  expect(await files.readFile('/Caches/entries.csv', 'utf8')).toBe(
    'header\nrow\n',
  );
});

test('deletePath resolves for a missing path', async () => {
  await expect(files.deletePath('/Caches/missing')).resolves.toBeUndefined();
});

test('getFileUri percent-encodes each path segment', async () => {
  expect(await files.getFileUri('/My Files/a%2F#.png')).toBe(
    'file:///My%20Files/a%252F%23.png',
  );
});
