import { useTranslation } from 'react-i18next';
import { DATE_ORDERS, parseDateCell } from '../../domain/csv/dateCell';
import {
  type CsvAnswers,
  type CsvQuestion,
  type DirectionSubject,
  isLabelSubject,
  listDirectionAnswers,
  type RowSubject,
} from '../../domain/csv/questions';
import type { DecimalSeparator } from '../../domain/moneyFormat';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';

/** A key under `csv.questions`. */
type QuestionTopic =
  | 'dateOrder'
  | 'decimalSeparator'
  | 'typeLabel'
  | RowSubject
  | Exclude<DirectionSubject, `label:${string}`>;

interface QuestionOption {
  value: string;
  title: string;
  subtitle?: string;
  answers: CsvAnswers;
}

interface QuestionContent {
  /** The short form of `title`, for the review. */
  label: string;
  title: string;
  message: string;
  options: QuestionOption[];
}

export function useQuestionContent(question: CsvQuestion): QuestionContent {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatMoney } = useMoney();
  const { value } = question;

  function listDateOptions(): QuestionOption[] {
    const dates = parseDateCell(value);
    return DATE_ORDERS.flatMap(dateOrder => {
      const date = dates[dateOrder];
      if (date === null) {
        return [];
      }
      return {
        value: dateOrder,
        title: t(`csv.questions.dateOrder.${dateOrder}`),
        subtitle: formatDate(date, 'monthDayYear'),
        answers: { dateOrder },
      };
    });
  }

  /** `value` has one separator before three digits, as in `1.250`. */
  function describeAmount(decimalSeparator: DecimalSeparator): string {
    const digits = Number(value.replace(/[.,]/, ''));
    const amountMinor = value.includes(decimalSeparator)
      ? digits / 10
      : digits * 100;
    const reading = Number.isInteger(amountMinor)
      ? 'exactReading'
      : 'roundedReading';
    return t(`csv.questions.decimalSeparator.${reading}`, {
      value,
      amount: formatMoney(Math.round(amountMinor)),
    });
  }

  function listSeparatorOptions(): QuestionOption[] {
    return (['.', ','] as const).map(decimalSeparator => ({
      value: decimalSeparator,
      title: t(
        `csv.questions.decimalSeparator.${decimalSeparator === '.' ? 'point' : 'comma'}`,
      ),
      subtitle: describeAmount(decimalSeparator),
      answers: { decimalSeparator },
    }));
  }

  function listDirectionOptions(subject: DirectionSubject): QuestionOption[] {
    return listDirectionAnswers(subject).map(answer => ({
      value: answer,
      title: t(
        answer === 'skip'
          ? 'csv.questions.skip'
          : `shared.entryTypes.${answer}`,
      ),
      answers: { directions: { [subject]: answer } },
    }));
  }

  function listRowOptions(subject: RowSubject): QuestionOption[] {
    return [
      {
        value: 'import',
        title: t(`csv.questions.${subject}.import`),
        answers: { [subject]: 'import' },
      },
      {
        value: 'skip',
        title: t('csv.questions.skip'),
        answers: { [subject]: 'skip' },
      },
    ];
  }

  function getTexts(topic: QuestionTopic): Omit<QuestionContent, 'options'> {
    return {
      label: t(`csv.questions.${topic}.label`, { value }),
      title: t(`csv.questions.${topic}.title`),
      message: t(`csv.questions.${topic}.message`, { value }),
    };
  }

  switch (question.code) {
    case 'ambiguousDateOrder':
      return { ...getTexts('dateOrder'), options: listDateOptions() };
    case 'ambiguousDecimalSeparator':
      return {
        ...getTexts('decimalSeparator'),
        options: listSeparatorOptions(),
      };
    case 'ambiguousRows': {
      const { subject } = question;
      return { ...getTexts(subject), options: listRowOptions(subject) };
    }
    case 'ambiguousDirection': {
      const { subject } = question;
      return {
        ...getTexts(isLabelSubject(subject) ? 'typeLabel' : subject),
        options: listDirectionOptions(subject),
      };
    }
  }
}
