import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { useUpdateDocumentMutation } from '../../api/documents';
import { getErrorMessage } from '../../api/errors';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { Column, Disclaimer, ListItem, Notice, SwitchRow, useTheme } from '../../components/ui';
import { selectPartner } from '../../redux/records';
import { useDocumentDownload } from './useDocumentDownload';
import { useFileSharing } from './useFileSharing';

function PartnerSharingSwitch({ document, partner }) {
  const { t } = useTranslation('documents');
  const [updateDocument, { error, isLoading }] = useUpdateDocumentMutation();
  const { id, isSharedWithPartner } = document;
  const hintKey = isSharedWithPartner ? 'actions.sharedHint' : 'actions.privateHint';
  return (
    <>
      <SwitchRow
        icon="people-outline"
        label={t('actions.shareWithPartner')}
        hint={t(hintKey, { name: partner.displayName })}
        value={isSharedWithPartner}
        disabled={isLoading}
        onChange={(value) => updateDocument({ id, isSharedWithPartner: value })}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
    </>
  );
}

function ShareOutItem({ document }) {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const shareFile = useFileSharing();
  const downloadDocument = useDocumentDownload(document);
  /** @type {'idle' | 'downloading' | 'failed'} */
  const [status, setStatus] = useState('idle');
  const isDownloading = status === 'downloading';

  async function shareDocument() {
    setStatus('downloading');
    const file = await downloadDocument().catch(() => null);
    setStatus(file ? 'idle' : 'failed');
    if (file) await shareFile(file);
  }

  return (
    <>
      <ListItem
        icon="share-outline"
        title={t('actions.shareOut')}
        trailing={isDownloading && <ActivityIndicator aria-hidden color={colors.accent} />}
        aria-busy={isDownloading}
        disabled={isDownloading}
        onPress={shareDocument}
      />
      {status === 'failed' && <Notice tone="danger" message={t('problems.downloadFailed')} />}
    </>
  );
}

export function DocumentActions({ document, onSelectStep, onClose }) {
  const { t } = useTranslation('documents');
  const partner = useSelector(selectPartner);
  const openDocument = useOpenDocument();

  function closeAndOpen() {
    onClose();
    openDocument(document);
  }

  const getStepProps = (step) => ({
    title: t(`actions.${step}`),
    onPress: () => onSelectStep(step),
  });

  return (
    <Column gap="none">
      <ListItem
        icon="eye-outline"
        title={t('actions.open')}
        trailing={null}
        onPress={closeAndOpen}
      />
      <ShareOutItem document={document} />
      {document.ownerId === partner?.id ? (
        <Disclaimer>{t('actions.partnerOwned', { name: partner.displayName })}</Disclaimer>
      ) : (
        <>
          <ListItem icon="chatbubble-outline" {...getStepProps('send')} />
          <ListItem icon="create-outline" {...getStepProps('edit')} />
          {partner && <PartnerSharingSwitch document={document} partner={partner} />}
          <ListItem
            icon="trash-outline"
            tone="danger"
            titleColor="danger"
            trailing={null}
            {...getStepProps('delete')}
          />
        </>
      )}
    </Column>
  );
}
