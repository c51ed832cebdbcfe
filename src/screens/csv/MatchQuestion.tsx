import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/list/OptionRow';
import { RowGroup } from '../../components/list/RowGroup';
import { useCountOptions } from '../../hooks/locale/useCountOptions';

const MATCH_ANSWERS = ['withoutMatches', 'withMatches'] as const;

export type MatchAnswer = (typeof MATCH_ANSWERS)[number];

interface MatchQuestionProps {
  matchCount: number;
  answer: MatchAnswer | undefined;
  onAnswer(answer: MatchAnswer): void;
}

export function MatchQuestion({
  matchCount,
  answer,
  onAnswer,
}: MatchQuestionProps): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  return (
    <RowGroup
      title={t('csv.review.matches', getCountOptions(matchCount))}
      footnote={t('csv.review.matchesFootnote')}>
      {MATCH_ANSWERS.map(option => (
        <OptionRow
          key={option}
          title={t(`csv.review.${option}.title`)}
          subtitle={t(`csv.review.${option}.subtitle`)}
          isSelected={option === answer}
          onPress={() => onAnswer(option)}
        />
      ))}
    </RowGroup>
  );
}
