import type { EntryType } from '../entry';
import type { DecimalSeparator } from '../moneyFormat';
import type { DateOrder } from './dateCell';

/** The amounts whose direction a question is about. */
export type DirectionSubject =
  /** All amounts of a sheet without signs or types. */
  | 'unsigned'
  /** The positive amounts of a signed sheet. The others are the opposite. */
  | 'signed'
  /** Negative amounts that their column or type marks as in, or as out. */
  | 'negativeIn'
  | 'negativeOut'
  /** The amounts with one unknown type label. */
  | `label:${string}`;

export type DirectionAnswer = EntryType | 'skip';

/** A kind of row that is refused unless the owner chooses to import it. */
export type RowSubject = 'emptyDate' | 'totalTitle' | 'longTitle';

type RowAnswer = 'import' | 'skip';

export interface CsvAnswers extends Partial<Record<RowSubject, RowAnswer>> {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  directions?: Partial<Record<DirectionSubject, DirectionAnswer>>;
}

/** The first cell that raises a question. */
export interface CellExample {
  lineNumber: number;
  value: string;
}

/** `answer` is the owner's, or the one that the rest of the sheet proves. */
export type CsvQuestion = CellExample &
  (
    | { code: 'ambiguousDateOrder'; answer?: DateOrder }
    | { code: 'ambiguousDecimalSeparator'; answer?: DecimalSeparator }
    | {
        code: 'ambiguousDirection';
        subject: DirectionSubject;
        answer?: DirectionAnswer;
      }
    | { code: 'ambiguousRows'; subject: RowSubject; answer: RowAnswer }
  );

export function isLabelSubject(
  subject: DirectionSubject,
): subject is `label:${string}` {
  return subject.startsWith('label:');
}

/** Only a subject that is part of the sheet can be skipped. */
export function listDirectionAnswers(
  subject: DirectionSubject,
): DirectionAnswer[] {
  return subject === 'unsigned' || subject === 'signed'
    ? ['in', 'out']
    : ['in', 'out', 'skip'];
}
