import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useGetOwnProfileQuery, useSaveOwnProfileMutation } from '../../api/professionals';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProfileSkeleton } from '../../components/professionals/ProfileSkeleton';
import {
  Button,
  Dialog,
  DiscardDialog,
  FieldError,
  Header,
  LoadError,
  Notice,
  Screen,
  useToast,
} from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import {
  findChangedFields,
  getProfileValues,
  willClearVerification,
} from '../../lib/professionals';
import { ProfileFields } from './ProfileFields';

/** `errors` has a message for each refused field, and a `summary` for the footer. */
function useProfileForm(profile) {
  const { t } = useTranslation('professionals');
  const navigation = useNavigation();
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();
  const [saveProfile, { isLoading }] = useSaveOwnProfileMutation();
  const [values, setValues] = useState(() => getProfileValues(profile));
  const [errors, setErrors] = useState({});
  const guard = useDiscardGuard(findChangedFields(profile, values).length > 0);

  function changeField(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) => ({ ...current, [name]: null, summary: null }));
  }

  function showFieldErrors(fieldErrors) {
    const fields = Object.keys(fieldErrors).map((name) => t(`fields.${name}`));
    setErrors({ ...fieldErrors, summary: t('editor.checkFields', { fields: fields.join(', ') }) });
  }

  async function save() {
    if (!values.kind) return showFieldErrors({ kind: t('editor.kindRequired') });
    const { data, error } = await saveProfile(values);
    if (error?.fieldErrors) return showFieldErrors(error.fieldErrors);
    if (error) return setErrors({ summary: getErrorMessage(error, t) });
    guard.allowExit();
    navigation.popTo('Tabs', { screen: 'Profile' });
    showToast({ message: t('editor.saved') });
    // Buyers can write from now on, which is the moment that notifications matter.
    if (data.profile.isListed) requestPermission();
  }

  return { values, errors, isLoading, discardDialogProps: guard.dialogProps, changeField, save };
}

function ProfileForm({ profile }) {
  const { t } = useTranslation('professionals');
  const { values, errors, isLoading, discardDialogProps, changeField, save } =
    useProfileForm(profile);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSave() {
    setIsConfirming(false);
    save();
  }

  return (
    <Screen
      header={<Header title={t(profile ? 'profile.edit' : 'profile.create')} />}
      footer={
        <>
          <FieldError message={errors.summary} />
          <Button
            title={t('editor.save')}
            isLoading={isLoading}
            onPress={willClearVerification(profile, values) ? () => setIsConfirming(true) : save}
          />
        </>
      }
    >
      <OfflineNotice message={t('editor.offline')} />
      {!profile?.isListed && <Notice message={t('editor.intro')} />}
      <ProfileFields values={values} errors={errors} onChange={changeField} />
      {discardDialogProps && <DiscardDialog {...discardDialogProps} />}
      {isConfirming && (
        <Dialog
          title={t('editor.clearVerification.title')}
          message={t('editor.clearVerification.message')}
          confirmLabel={t('editor.clearVerification.confirm')}
          cancelLabel={t('common:discard.cancel')}
          onConfirm={confirmSave}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function ProfileEditorScreen() {
  const { t } = useTranslation('professionals');
  const { data, error, refetch } = useGetOwnProfileQuery();
  if (data) return <ProfileForm profile={data.profile} />;
  return (
    <Screen header={<Header title={t('profile.edit')} />}>
      {error ? (
        <LoadError title={t('profile.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <ProfileSkeleton />
      )}
    </Screen>
  );
}
