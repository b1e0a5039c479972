import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailCodeMutation } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button, TextField } from '../../components/ui';

// Catches slips before a request; the server decides what is a valid address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailForm() {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [requestCode, { isLoading }] = useRequestEmailCodeMutation();

  function handleChangeText(text) {
    setEmailText(text);
    setErrorMessage(null);
  }

  async function submitEmail() {
    const email = emailText.trim();
    if (!EMAIL_PATTERN.test(email)) {
      setErrorMessage(t('email.invalid'));
      return;
    }
    const { error } = await requestCode(email);
    setErrorMessage(error && (error.fieldErrors?.email ?? getErrorMessage(error, t)));
    if (!error) navigation.navigate('Code', { email });
  }

  return (
    <>
      <TextField
        label={t('email.label')}
        isLabelHidden
        placeholder={t('email.label')}
        icon="mail-outline"
        value={emailText}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
      />
      <Button title={t('email.submit')} isLoading={isLoading} onPress={submitEmail} />
    </>
  );
}
