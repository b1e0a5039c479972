import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteDocumentMutation, useUpdateDocumentMutation } from '../../api/documents';
import { getErrorMessage } from '../../api/errors';
import { BottomSheet, Button, Notice, Text, useToast } from '../../components/ui';
import { DocumentActions } from './DocumentActions';
import { DocumentFields, useDocumentForm } from './DocumentFields';
import { ThreadChoices } from './ThreadChoices';

function EditForm({ document, form, onClose }) {
  const { t } = useTranslation();
  const [updateDocument, { error, isLoading }] = useUpdateDocumentMutation();

  async function saveChanges() {
    const result = await updateDocument({ id: document.id, ...form.values });
    if (!result.error) onClose();
  }

  return (
    <>
      <DocumentFields form={form} />
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      <Button
        title={t('actions.save')}
        disabled={!form.isValid}
        isLoading={isLoading}
        onPress={saveChanges}
      />
    </>
  );
}

function DeleteConfirmation({ document, onClose }) {
  const { t } = useTranslation('documents');
  const showToast = useToast();
  const [deleteDocument, { error, isLoading }] = useDeleteDocumentMutation();

  async function confirmDeletion() {
    const result = await deleteDocument(document.id);
    if (result.error) return;
    onClose();
    showToast({ message: t('delete.done') });
  }

  return (
    <>
      <Text color="foregroundMuted">{t('delete.message', { name: document.name })}</Text>
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      <Button
        variant="danger"
        title={t('delete.confirm')}
        isLoading={isLoading}
        onPress={confirmDeletion}
      />
      {/* This lies where the Delete row was, so a double tap deletes nothing. */}
      <Button variant="text" title={t('common:actions.cancel')} onPress={onClose} />
    </>
  );
}

/** One sheet for every step: iOS cannot present a modal while another is being dismissed. */
export function DocumentSheet({ document, onClose }) {
  const { t } = useTranslation('documents');
  /** @type {'edit' | 'send' | 'delete' | null} */
  const [step, setStep] = useState(null);
  const form = useDocumentForm(document);
  const stepProps = { document, onClose };
  return (
    <BottomSheet
      title={step ? t(`${step}.title`) : document.name}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
    >
      {step === null && <DocumentActions {...stepProps} onSelectStep={setStep} />}
      {step === 'edit' && <EditForm {...stepProps} form={form} />}
      {step === 'send' && <ThreadChoices {...stepProps} />}
      {step === 'delete' && <DeleteConfirmation {...stepProps} />}
    </BottomSheet>
  );
}
