import { useTranslation } from 'react-i18next';
import { parseDateCell } from '../../domain/csv/dateCell';
import {
  type CsvAnswers,
  type CsvQuestion,
  type DirectionSubject,
  isLabelSubject,
  listDirectionAnswers,
} from '../../domain/csv/questions';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';

/** A key under `csv.questions`. */
type QuestionTopic =
  | 'dateOrder'
  | 'decimalSeparator'
  | 'typeLabel'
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
    return (['dayFirst', 'monthFirst'] as const).map(dateOrder => {
      const date = dates[dateOrder];
      return {
        value: dateOrder,
        title: t(`csv.questions.dateOrder.${dateOrder}`),
        subtitle: date ? formatDate(date, 'monthDayYear') : undefined,
        answers: { dateOrder },
      };
    });
  }

  function listSeparatorOptions(): QuestionOption[] {
    const [whole = '', fraction = ''] = value.split(/[.,]/);
    const wholeReading = t('csv.questions.decimalSeparator.wholeReading', {
      value,
      amount: formatMoney(Number(whole + fraction) * 100),
    });
    const fractionReading = t(
      'csv.questions.decimalSeparator.fractionReading',
      { value, amount: formatMoney((Number(whole) + 1) * 100) },
    );
    return (['.', ','] as const).map(decimalSeparator => ({
      value: decimalSeparator,
      title: t(
        `csv.questions.decimalSeparator.${decimalSeparator === '.' ? 'point' : 'comma'}`,
      ),
      subtitle: value.includes(decimalSeparator)
        ? fractionReading
        : wholeReading,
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
    case 'ambiguousDirection': {
      const { subject } = question;
      return {
        ...getTexts(isLabelSubject(subject) ? 'typeLabel' : subject),
        options: listDirectionOptions(subject),
      };
    }
  }
}
