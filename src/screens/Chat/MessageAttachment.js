import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FileRow } from '../../components/documents/FileRow';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import {
  Column,
  createThemedStyles,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectUploadProgress } from '../../redux/conversationsSlice';
import { discardMessage } from '../../redux/messageQueue';

function UploadingFile({ row, style }) {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const progress = useSelector(selectUploadProgress(row.id));
  const isSending = row.status === 'sending';
  return (
    <Column gap="sm" style={style}>
      <FileRow file={row.document}>
        {isSending && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('upload.cancel')}
            onPress={() => dispatch(discardMessage(row))}
          />
        )}
      </FileRow>
      {isSending && <ProgressBar progress={progress} label={t('upload.progress')} />}
    </Column>
  );
}

export function MessageAttachment({ row }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const openDocument = useOpenDocument();
  const { document } = row;
  const style = [styles.attachment, !row.isOwn && styles.incoming];

  if (!document) {
    return (
      <Row style={style}>
        <IconTile icon="trash-outline" tone="neutral" />
        <Text color="foregroundMuted" style={styles.removed}>
          {t('message.fileRemoved')}
        </Text>
      </Row>
    );
  }
  if (document.isUploaded === false) return <UploadingFile row={row} style={style} />;
  return (
    <Touchable
      aria-label={t('documents:openName', { name: document.name })}
      onPress={() => openDocument(document)}
      style={style}
    >
      <FileRow file={document} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachment: {
    minWidth: 220,
    padding: 10,
    paddingRight: SPACING.md,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  incoming: { backgroundColor: colors.surfaceMuted },
  removed: { flexShrink: 1 },
}));
