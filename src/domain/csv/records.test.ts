import { runTaskSync } from '../task';
import { CHUNK_LENGTH, readRecords } from './records';

const DIALECT = { delimiter: ',', isPadded: false };

test('returns the same records wherever a chunk ends', () => {
  const tail = '\r\n"a ""b""\r\nc",🍰\r\n\r\nd,"e"\r\n';
  for (let offset = 0; offset <= tail.length; offset += 1) {
    const text = 'x'.repeat(CHUNK_LENGTH - offset) + tail;
    expect(runTaskSync(readRecords(text, DIALECT)).slice(1)).toEqual([
      { lineNumber: 2, cells: ['a "b"\nc', '🍰'], hasMalformedQuotes: false },
      { lineNumber: 5, cells: ['d', 'e'], hasMalformedQuotes: false },
    ]);
  }
});

test('reads a record that is longer than a chunk', () => {
  const longCell = 'x'.repeat(CHUNK_LENGTH * 3);
  const records = runTaskSync(readRecords(`"${longCell}",a\nb`, DIALECT));
  expect(records.map(record => record.cells)).toEqual([[longCell, 'a'], ['b']]);
});

test('yields its progress between chunks', () => {
  const text = 'a,b\n'.repeat(CHUNK_LENGTH);
  expect([...readRecords(text, DIALECT)]).toEqual([0.25, 0.5, 0.75]);
});
