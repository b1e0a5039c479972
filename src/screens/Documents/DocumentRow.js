import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FileRow } from '../../components/documents/FileRow';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { IconButton, Row, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { formatDay } from '../../lib/chats';
import { formatFileSize } from '../../lib/documents';
import { selectPartner } from '../../redux/records';

/** Returns who else has `document`, or where it came from. */
function describeAccess({ ownerId, receivedFrom, sentTo, isSharedWithPartner }, partner, t) {
  if (ownerId === partner?.id) return [t('access.from', { name: partner.displayName })];
  const facts = [
    receivedFrom && t('access.from', { name: receivedFrom }),
    sentTo.length > 0 && t('access.sentTo', { name: sentTo[0], count: sentTo.length }),
    isSharedWithPartner && partner && t('access.sharedWith', { name: partner.displayName }),
  ].filter(Boolean);
  return facts.length > 0 ? facts : [t('access.private')];
}

export const DocumentRow = memo(function DocumentRow({ document, onShowActions }) {
  const { t } = useTranslation('documents');
  const partner = useSelector(selectPartner);
  const openDocument = useOpenDocument();
  const detail = [
    formatFileSize(document.sizeBytes, t),
    ...describeAccess(document, partner, t),
    formatDay(document.createdAt, t),
  ].join(' · ');
  return (
    <Row gap="none">
      <Touchable
        aria-label={`${t('openName', { name: document.name })}, ${detail}`}
        onPress={() => openDocument(document)}
        style={styles.file}
      >
        <FileRow file={document} detail={detail} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('actionsFor', { name: document.name })}
        onPress={() => onShowActions(document.id)}
        style={styles.actions}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  file: { flex: 1, paddingVertical: SPACING.md },
  actions: { marginRight: -SPACING.sm },
});
