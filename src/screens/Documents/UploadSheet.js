import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { FileRow } from '../../components/documents/FileRow';
import { FileSourceList } from '../../components/documents/FileSourceList';
import {
  BottomSheet,
  Button,
  Disclaimer,
  Notice,
  ProgressBar,
  Text,
  useToast,
} from '../../components/ui';
import { DocumentFields, useDocumentForm } from './DocumentFields';
import { useDocumentUpload } from './useDocumentUpload';

function UploadProgress({ progress }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <ProgressBar progress={progress} label={t('upload.progress')} />
      <Text variant="small" color="foregroundMuted">
        {t('upload.percent', { percent: Math.round(progress * 100) })}
      </Text>
    </>
  );
}

/** One sheet for both steps: iOS cannot present a modal while another is being dismissed. */
export function UploadSheet({ defaultStageIndex, isJourneyFull, onClose }) {
  const { t } = useTranslation('documents');
  const showToast = useToast();
  const [file, setFile] = useState(null);
  const form = useDocumentForm({ name: file?.name ?? '', stageIndex: defaultStageIndex });
  const { uploadFile, cancelUpload, progress, error } = useDocumentUpload();
  const isUploading = progress !== null;

  async function submitUpload() {
    const document = await uploadFile(file, form.values);
    if (!document) return;
    onClose();
    showToast({ message: t('upload.done', { stage: t(`common:stages.${document.stageIndex}`) }) });
  }

  if (!file) {
    return (
      <BottomSheet title={t('upload.title')} onClose={onClose}>
        <FileSourceList isJourneyFull={isJourneyFull} onPick={setFile} />
        <Disclaimer>{t('upload.privacy')}</Disclaimer>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      hasUnsavedChanges
      title={t('upload.title')}
      onClose={onClose}
      footer={
        isUploading ? (
          <Button variant="tinted" title={t('upload.cancel')} onPress={cancelUpload} />
        ) : (
          <Button title={t('upload.confirm')} disabled={!form.isValid} onPress={submitUpload} />
        )
      }
    >
      <FileRow file={file} />
      {isUploading ? <UploadProgress progress={progress} /> : <DocumentFields form={form} />}
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
    </BottomSheet>
  );
}
