import { useTranslation } from 'react-i18next';

import { ComposerField, Text } from '../../components/ui';
import { MAX_QUESTION_LENGTH, countCharacters } from '../../lib/answers';

export function QuestionComposer({ conversation, overview, canAsk }) {
  const { t } = useTranslation('ask');
  const characterCount = countCharacters(conversation.draft);
  const excessCount = characterCount - MAX_QUESTION_LENGTH;
  const canSubmit = canAsk && characterCount > 0 && excessCount <= 0;
  const submitDraft = () => canSubmit && conversation.submitQuestion(conversation.draft);

  return (
    <>
      <ComposerField
        label={t('questionLabel')}
        placeholder={t('placeholder')}
        value={conversation.draft}
        error={excessCount > 0 && t('tooLong', { count: excessCount })}
        readOnly={conversation.isSubmitting}
        enterKeyHint="send"
        submitBehavior="submit"
        sendLabel={t('send')}
        canSend={canSubmit}
        onChangeText={conversation.setDraft}
        onSubmitEditing={submitDraft}
        onSend={submitDraft}
      />
      {overview && (
        <Text variant="caption" color="foregroundMuted" align="center">
          {t('remaining', { count: overview.remainingCount, limit: overview.dailyLimit })}
        </Text>
      )}
    </>
  );
}
