import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { contentByPath } from '../../dev/testing/native/fsMock';
import { documentPicker } from './documentPicker';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const { pickDocument } = documentPicker;
const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;
const RESPONSE = { uri: 'content://1', name: 'Sales.csv', size: 12 };

beforeEach(() => {
  pickMock.mockResolvedValue([RESPONSE]);
  keepLocalCopyMock
    .mockReset()
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///My%20Caches/document' },
    ]);
});

test('reports the name and size without copying the document', async () => {
  expect(await pickDocument()).toMatchObject({
    fileName: 'Sales.csv',
    byteCount: 12,
  });
  expect(keepLocalCopyMock).not.toHaveBeenCalled();
});

test('measures a copy when the provider reports no size', async () => {
  pickMock.mockResolvedValue([{ ...RESPONSE, size: null }]);
  contentByPath.set('/My Caches/document', 'abc');

  expect(await pickDocument()).toMatchObject({ byteCount: 3 });
});

test('returns null when the user cancels', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

test('rejects for any other error code', async () => {
  pickMock.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('copyToCache returns a decoded path', async () => {
  const pickedDocument = await pickDocument();

  expect(await pickedDocument?.copyToCache()).toBe('/My Caches/document');
});

test('copyToCache rejects when the library resolves with an error', async () => {
  keepLocalCopyMock.mockResolvedValue([
    { status: 'error', copyError: 'ENOSPC' },
  ]);
  const pickedDocument = await pickDocument();

  await expect(pickedDocument?.copyToCache()).rejects.toThrow('ENOSPC');
});
