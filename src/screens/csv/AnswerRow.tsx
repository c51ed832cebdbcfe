import type { ReactNode } from 'react';
import { LinkRow } from '../../components/list/LinkRow';
import type { CsvQuestion } from '../../domain/csv/questions';
import { useQuestionContent } from './useQuestionContent';

interface AnswerRowProps {
  question: CsvQuestion;
  onPress(): void;
}

export function AnswerRow({ question, onPress }: AnswerRowProps): ReactNode {
  const { label, options } = useQuestionContent(question);
  const answer = options.find(option => option.value === question.answer);
  return <LinkRow title={label} value={answer?.title} onPress={onPress} />;
}
