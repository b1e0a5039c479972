import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError, IconButton, Row, Text, TextField } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { MAX_QUESTION_LENGTH, countCharacters } from '../../lib/answers';

const MAX_INPUT_HEIGHT = 132;

export function QuestionComposer({ conversation, overview, canAsk }) {
  const { t } = useTranslation('ask');
  const characterCount = countCharacters(conversation.draft);
  const excessCount = characterCount - MAX_QUESTION_LENGTH;
  const canSubmit = canAsk && characterCount > 0 && excessCount <= 0;
  const submitDraft = () => canSubmit && conversation.submitQuestion(conversation.draft);

  return (
    <>
      <Row gap="sm" style={styles.row}>
        <TextField
          multiline
          rows={conversation.draft ? undefined : 1}
          isLabelHidden
          label={t('questionLabel')}
          placeholder={t('placeholder')}
          value={conversation.draft}
          isInvalid={excessCount > 0}
          readOnly={conversation.isSubmitting}
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={conversation.setDraft}
          onSubmitEditing={submitDraft}
          style={styles.field}
          boxStyle={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('send')}
          disabled={!canSubmit}
          onPress={submitDraft}
        />
      </Row>
      <FieldError message={excessCount > 0 ? t('tooLong', { count: excessCount }) : undefined} />
      {overview && (
        <Text variant="caption" color="foregroundMuted" align="center">
          {t('remaining', { count: overview.remainingCount, limit: overview.dailyLimit })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  box: { paddingHorizontal: SPACING.lg, borderRadius: 23 },
  input: { minHeight: 44, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 },
});
