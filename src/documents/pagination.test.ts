import fc from 'fast-check';
import { createSpacer, paginateBlocks } from './pagination';

const PAGE_HEIGHT = 100;
const runningHeader = createSpacer(10);
const blocksArbitrary = fc.array(
  fc.integer({ min: 1, max: 90 }).map(createSpacer),
);

function createPages(blocks) {
  return paginateBlocks(blocks, PAGE_HEIGHT, runningHeader);
}

test('keeps every block, in order', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const outputBlocks = createPages(blocks).flat();
      expect(outputBlocks.filter(block => block !== runningHeader)).toEqual(
        blocks,
      );
    }),
  );
});

test('fills no page beyond pageHeight', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      for (const page of createPages(blocks)) {
        const height = page.reduce((sum, block) => sum + block.height, 0);
        expect(height).toBeLessThanOrEqual(PAGE_HEIGHT);
      }
    }),
  );
});

test('reserves the height of a table head once on each page', () => {
  const row = { ...createSpacer(20), tableHead: createSpacer(40) };

  expect(createPages(Array(6).fill(row))).toEqual([
    [row, row, row],
    [runningHeader, row, row],
    [runningHeader, row],
  ]);
});
