import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FittedText } from '../../components/FittedText';
import { OptionRow } from '../../components/list/OptionRow';
import { RowGroup } from '../../components/list/RowGroup';
import type { CsvQuestion } from '../../domain/csv/questions';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import type { ImportDraft } from '../../workflows/csv/importSteps';
import { StepHeading } from './StepHeading';
import { type StepProps, StepScreen } from './StepScreen';
import { useQuestionContent } from './useQuestionContent';

interface QuestionStepProps extends StepProps {
  draft: ImportDraft;
  question: CsvQuestion;
}

export function QuestionStep({
  csvImport,
  draft,
  question,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, options } = useQuestionContent(question);
  const [selectedOption, setSelectedOption] = useState(
    options.find(option => option.value === question.answer),
  );

  const actions = (
    <Button
      label={t('csv.continue')}
      isDisabled={selectedOption === undefined}
      onPress={() =>
        selectedOption && csvImport.submitOptions(draft, selectedOption.answers)
      }
    />
  );

  return (
    <StepScreen csvImport={csvImport} actions={actions}>
      <StepHeading title={title} message={message} />
      <View accessible style={styles.example}>
        <AppText variant="label" align="center">
          {t('csv.line', { lineNumber: question.lineNumber })}
        </AppText>
        <FittedText variant="title" align="center">
          {question.value}
        </FittedText>
      </View>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={option.value}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === selectedOption?.value}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </RowGroup>
      <Button
        variant="text"
        label={t('csv.columns.change')}
        onPress={() => csvImport.openStep({ kind: 'columns', draft })}
      />
    </StepScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  example: {
    gap: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.infoBackground,
  },
}));
