import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '../../components/ui';
import { AnswerCard, AnswerSkeleton } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

/** Shown without a `kind` too, because the server does not recognise every personal question. */
function FindProfessionalButton({ kind }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        isCompact
        variant="tinted"
        icon="briefcase-outline"
        title={t(`findProfessional.${kind ?? 'any'}`)}
        onPress={() => navigation.navigate('Professionals', { kind })}
      />
    </Row>
  );
}

function FailureNotice({ message, canRetry, onRetry }) {
  const { t } = useTranslation();
  const retryAction = { icon: 'refresh', title: t('actions.tryAgain'), onPress: onRetry };
  return <Notice tone="danger" title={message} actions={canRetry ? [retryAction] : []} />;
}

export function Exchange({ exchange: { question, askLog, errorMessage }, canRetry, onRetry }) {
  return (
    <>
      <QuestionBubble question={question} />
      {askLog && <AnswerCard askLog={askLog} />}
      {askLog && <FindProfessionalButton kind={askLog.suggestedProfessionalKind ?? undefined} />}
      {errorMessage && (
        <FailureNotice
          message={errorMessage}
          canRetry={canRetry}
          onRetry={() => onRetry(question)}
        />
      )}
      {!askLog && !errorMessage && <AnswerSkeleton />}
    </>
  );
}
