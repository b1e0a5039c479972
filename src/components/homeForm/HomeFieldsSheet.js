import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { editHome } from '../../redux/homeActions';
import { BottomSheet, Button } from '../ui';
import { HomeField } from './HomeField';
import { useHomeForm } from './useHomeForm';

/** Edits a few `fields` of a saved home without leaving the screen. */
export function HomeFieldsSheet({ home, fields, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useHomeForm(home, fields);

  function saveChanges(changes) {
    dispatch(editHome(home.id, changes));
    onClose();
  }

  return (
    <BottomSheet
      title={home.address}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Button
          title={t('actions.save')}
          disabled={form.isBlocked}
          onPress={() => form.submitDraft(saveChanges)}
        />
      }
    >
      {fields.map((name, index) => (
        <HomeField key={name} form={form} name={name} autoFocus={index === 0} />
      ))}
    </BottomSheet>
  );
}
