import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FileRow } from '../../components/documents/FileRow';
import { createThemedStyles, FieldError, IconButton, Row, TextField } from '../../components/ui';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { countExcessCharacters } from '../../lib/chats';
import { selectDraft, setDraftAttachment, updateDraft } from '../../redux/chatDrafts';
import { AttachSheet } from './AttachSheet';

const MAX_INPUT_HEIGHT = 132;

/**
 * Edits the stored draft to `counterpart`, and passes it to `onSend`, which clears it.
 * `appendedText` is sent below the draft's own text.
 */
export function Composer({ counterpart, appendedText = '', disabled = false, onSend }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft(counterpart.id));
  const [isAttachSheetOpen, setIsAttachSheetOpen] = useState(false);
  const { attachment } = draft;
  const text = `${draft.text.trim()}\n\n${appendedText}`.trim();
  const excessCount = countExcessCharacters(text);
  const canSend = !disabled && excessCount === 0 && Boolean(text || attachment);

  return (
    <>
      {attachment && (
        <FileRow file={attachment} style={styles.attachment}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('composer.removeAttachment')}
            onPress={() => dispatch(setDraftAttachment(counterpart.id, null))}
          />
        </FileRow>
      )}
      <Row gap="sm" style={styles.row}>
        <IconButton
          variant="tinted"
          icon="attach"
          label={t('composer.attach')}
          onPress={() => setIsAttachSheetOpen(true)}
        />
        <TextField
          multiline
          rows={draft.text ? undefined : 1}
          isLabelHidden
          label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft.text}
          isInvalid={excessCount > 0}
          onChangeText={(value) => dispatch(updateDraft(counterpart.id, { text: value }))}
          style={styles.field}
          boxStyle={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={() => onSend({ text, attachment })}
        />
      </Row>
      <FieldError message={excessCount > 0 && t('composer.tooLong', { count: excessCount })} />
      {isAttachSheetOpen && (
        <AttachSheet counterpart={counterpart} onClose={() => setIsAttachSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachment: {
    padding: SPACING.sm,
    paddingRight: 0,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  box: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: SPACING.md },
}));
