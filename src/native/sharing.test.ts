import Share from 'react-native-share';
import { contentByPath } from '../../dev/testing/native/fsMock';
import { sharing } from './sharing';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareReceipt(content: string) {
  contentByPath.set('/tmp/1.pdf', content);
  return sharing.shareFile({
    filePath: '/tmp/1.pdf',
    fileName: 'Receipt R-0001.pdf',
    mimeType: 'application/pdf',
  });
}

function getFileContents() {
  return [...contentByPath.values()].filter(content => content !== null);
}

beforeEach(() => contentByPath.clear());

test('shares the file from the internal cache under its final name', async () => {
  await shareReceipt('first');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(
      /^file:\/\/\/Caches\/share\/[\w-]+\/Receipt%20R-0001\.pdf$/,
    ),
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('keeps an earlier shared file of the same name', async () => {
  await shareReceipt('first');
  await shareReceipt('second');

  expect(getFileContents()).toEqual(['first', 'second']);
});

test('deleteSharedFiles deletes only the shared files', async () => {
  contentByPath.set('/Caches/logo.png', 'logo');
  await shareReceipt('first');

  await sharing.deleteSharedFiles();

  expect(getFileContents()).toEqual(['logo']);
});
