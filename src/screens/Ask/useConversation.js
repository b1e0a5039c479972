import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAskQuestionMutation } from '../../api/ask';
import { getErrorMessage, isRetryableError } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalValue } from '../../hooks/useLocalValue';

function describeError(error, t) {
  const isRefusal = error.code === 'daily_question_limit' || !isRetryableError(error);
  return isRefusal ? getErrorMessage(error, t) : t('failed');
}

/**
 * `exchange` is what is on screen: null, or a `question` with its `askLog`, its `errorMessage` or,
 * while it waits, neither. The draft is kept until its answer arrives, so a failure loses nothing.
 */
export function useConversation(stageIndex) {
  const { t } = useTranslation('ask');
  const [draft = '', setDraft] = useLocalValue('askDraft');
  const [exchange, setExchange] = useState(null);
  const [askQuestion, { isLoading }] = useAskQuestionMutation();
  useAnnouncement(exchange?.askLog?.answer);

  const showAskLog = (askLog) => setExchange({ question: askLog.question, askLog });

  async function submitQuestion(text) {
    const question = text.trim();
    Keyboard.dismiss();
    setExchange({ question });
    const { data, error } = await askQuestion({ stageIndex, question });
    if (error) {
      setExchange({ question, errorMessage: describeError(error, t) });
      return;
    }
    showAskLog(data);
    if (question === draft.trim()) setDraft('');
  }

  return { draft, setDraft, exchange, showAskLog, submitQuestion, isSubmitting: isLoading };
}
