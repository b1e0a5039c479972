import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  DiscardDialog,
  IconButton,
  PageTitle,
  Row,
  Screen,
  StepHeader,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { calculateTopPriorities, FINAL_QUESTION_ID, listQuestions } from '../../lib/quiz';
import { QuizOption } from './QuizOption';

export function QuizQuestions({ onFinish }) {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const [answers, setAnswers] = useState({});
  const [index, setIndex] = useState(0);
  const { dialogProps } = useDiscardGuard(Object.keys(answers).length > 0);
  const questions = listQuestions(answers);
  const question = questions[index];
  const isFinal = question.id === FINAL_QUESTION_ID;
  const title = t(`questions.${question.id}.title`);
  useAnnouncement(title);

  const getOptionKey = (priorityId) =>
    isFinal ? `priorities.${priorityId}` : `questions.${question.id}.options.${priorityId}`;

  return (
    <Screen
      key={question.id}
      header={
        <StepHeader
          stepNumber={index + 1}
          stepCount={questions.length}
          leading={
            <IconButton icon="close" label={t('close')} onPress={() => navigation.goBack()} />
          }
        />
      }
      footer={
        <Row gap="sm">
          {index > 0 && (
            <Button
              variant="tinted"
              title={t('common:actions.back')}
              onPress={() => setIndex(index - 1)}
              style={styles.back}
            />
          )}
          <Button
            title={t(isFinal ? 'finish' : 'common:actions.next')}
            // An earlier answer can change the final options, and so remove the final answer.
            disabled={!question.priorityIds.includes(answers[question.id])}
            onPress={() =>
              isFinal ? onFinish(calculateTopPriorities(answers)) : setIndex(index + 1)
            }
            style={styles.next}
          />
        </Row>
      }
    >
      <PageTitle title={title} intro={t('hint')} />
      <Row wrap role="radiogroup" aria-label={title} style={styles.options}>
        {question.priorityIds.map((priorityId) => (
          <QuizOption
            key={priorityId}
            priorityId={priorityId}
            title={t(`${getOptionKey(priorityId)}.title`)}
            description={t(`${getOptionKey(priorityId)}.description`)}
            isSelected={answers[question.id] === priorityId}
            onPress={() => setAnswers({ ...answers, [question.id]: priorityId })}
          />
        ))}
      </Row>
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  back: { minWidth: 104 },
  next: { flex: 1 },
});
