import { generatePDF } from 'react-native-html-to-pdf';
import { contentByPath } from '../../dev/testing/native/fsMock';
import { pdfRenderer } from './pdfRenderer';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const generateMock = jest.mocked(generatePDF);

function renderPdf(html = '<p>Receipt</p>') {
  return pdfRenderer.renderPdf(html, { width: 595, height: 842 });
}

beforeEach(() => {
  jest.useFakeTimers();
  contentByPath.set('/Caches/1.pdf', '%PDF');
  generateMock.mockReset().mockResolvedValue({ filePath: '/Caches/1.pdf' });
});

afterEach(() => jest.runAllTimersAsync());

test('requests white pages of the given size without padding', async () => {
  await renderPdf();

  expect(generateMock).toHaveBeenCalledWith({
    html: '<p>Receipt</p>',
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('rejects an empty file', async () => {
  contentByPath.set('/Caches/1.pdf', '');

  await expect(renderPdf()).rejects.toThrow('empty file');
});

test('does not start a conversion while another is running', async () => {
  generateMock.mockReturnValueOnce(new Promise(() => {}));

  void Promise.allSettled([renderPdf(), renderPdf()]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(generateMock).toHaveBeenCalledTimes(1);
});

test('times out a conversion that never settles, then runs the next', async () => {
  generateMock.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([renderPdf(), renderPdf()]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await results).toMatchObject([
    { reason: { name: 'TimeoutError' } },
    { value: '/Caches/1.pdf' },
  ]);
});

test('allows a long document more than the minimum timeout', async () => {
  generateMock.mockReturnValueOnce(
    new Promise(resolve =>
      setTimeout(resolve, 120_000, { filePath: '/Caches/1.pdf' }),
    ),
  );

  const rendering = renderPdf(' '.repeat(5_000_000));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await rendering).toBe('/Caches/1.pdf');
});
