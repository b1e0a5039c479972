import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FileRow } from '../../components/documents/FileRow';
import { ComposerField, createThemedStyles, IconButton } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { countExcessCharacters } from '../../lib/chats';
import { selectDraft, setDraftAttachment, updateDraft } from '../../redux/chatDrafts';
import { AttachSheet } from './AttachSheet';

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
      <ComposerField
        leading={
          <IconButton
            variant="tinted"
            icon="attach"
            label={t('composer.attach')}
            onPress={() => setIsAttachSheetOpen(true)}
          />
        }
        label={t('composer.label')}
        placeholder={t('composer.label')}
        value={draft.text}
        error={excessCount > 0 && t('composer.tooLong', { count: excessCount })}
        sendLabel={t('composer.send')}
        canSend={canSend}
        onChangeText={(value) => dispatch(updateDraft(counterpart.id, { text: value }))}
        onSend={() => onSend({ text, attachment })}
      />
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
}));
