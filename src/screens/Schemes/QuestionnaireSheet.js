import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CheckIndicator,
  Column,
  Divider,
  ListItem,
  ProgressBar,
  Row,
  Text,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AmountQuestion } from './AmountQuestion';

/** `questions` changes with each answer, so the visited ones are retained to allow going back. */
function useQuestionSequence(questions) {
  const [visitedQuestions, setVisitedQuestions] = useState([]);
  const [index, setIndex] = useState(0);
  const sequence = [...new Set([...visitedQuestions, ...questions])];

  function showNext() {
    setVisitedQuestions([...new Set([...visitedQuestions, sequence[index]])]);
    setIndex(index + 1);
  }

  return {
    question: sequence[index],
    index,
    total: sequence.length,
    showNext,
    showPrevious: () => setIndex(index - 1),
  };
}

function ChoiceQuestion({ question, value, onSelect }) {
  const { t } = useTranslation('schemes');
  return (
    <Column role="radiogroup" aria-label={t(`questions.${question.fact}.title`)} gap="none">
      {question.options.map((option) => (
        <Fragment key={String(option)}>
          <ListItem
            role="radio"
            aria-checked={option === value}
            hasHaptic
            title={t(`answers.${option}`)}
            trailing={<CheckIndicator isChecked={option === value} />}
            onPress={() => onSelect(option)}
          />
          <Divider />
        </Fragment>
      ))}
    </Column>
  );
}

/** Asks `questions` one at a time, saves each answer at once, and closes after the last. */
export function QuestionnaireSheet({ questions, answers, onSaveAnswer, onClose }) {
  const { t } = useTranslation('schemes');
  const { question, index, total, showNext, showPrevious } = useQuestionSequence(questions);
  const title = question && t(`questions.${question.fact}.title`);
  useAnnouncement(title);

  useEffect(() => {
    if (!question) onClose();
  }, [question, onClose]);

  if (!question) return null;
  const value = answers[question.fact] ?? null;

  function selectOption(option) {
    onSaveAnswer(question, option);
    showNext();
  }

  return (
    <BottomSheet
      title={t('questionnaire.position', { index: index + 1, total })}
      onClose={onClose}
      footer={
        <Row spread>
          <Button
            isCompact
            variant="text"
            title={t('common:actions.back')}
            disabled={index === 0}
            onPress={showPrevious}
          />
          <Button
            isCompact
            variant="text"
            title={t(value === null ? 'questionnaire.skip' : 'questionnaire.keep')}
            onPress={showNext}
          />
        </Row>
      }
    >
      <ProgressBar progress={index / total} />
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="foregroundMuted">{t(`questions.${question.fact}.hint`)}</Text>
      </Column>
      {question.options ? (
        <ChoiceQuestion question={question} value={value} onSelect={selectOption} />
      ) : (
        <AmountQuestion key={question.fact} question={question} onAnswered={showNext} />
      )}
      {(question.amountFields || question.isBudgetField) && (
        <Text variant="caption" color="foregroundMuted">
          {t('questionnaire.savedToBudget')}
        </Text>
      )}
    </BottomSheet>
  );
}
