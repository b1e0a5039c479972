import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useRequestEmailCodeMutation, useVerifyEmailCodeMutation } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import {
  Button,
  Card,
  Disclaimer,
  Header,
  PageTitle,
  Screen,
  TextField,
  useToast,
} from '../../components/ui';
import { TYPOGRAPHY } from '../../constants/theme';
import { signIn } from '../../redux/sessionActions';

const CODE_LENGTH = 6;

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [verifyCode, verification] = useVerifyEmailCodeMutation();
  const [requestCode, resend] = useRequestEmailCodeMutation();

  async function submitCode(digits) {
    if (digits.length !== CODE_LENGTH) {
      setErrorMessage(t('code.invalid'));
      return;
    }
    try {
      await dispatch(signIn(await verifyCode({ email, code: digits }).unwrap()));
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
    }
  }

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  async function resendCode() {
    const { error } = await requestCode(email);
    setErrorMessage(error && getErrorMessage(error, t));
    if (error) return;
    setCode('');
    showToast({ message: t('code.resent') });
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          title={t('code.submit')}
          isLoading={verification.isLoading}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageTitle title={t('code.title')} intro={t('code.intro', { email })} />
      <Card>
        <TextField
          label={t('code.label')}
          value={code}
          error={errorMessage}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={handleChangeText}
          inputStyle={styles.code}
        />
      </Card>
      <Button
        variant="text"
        title={t('code.resend')}
        isLoading={resend.isLoading}
        onPress={resendCode}
      />
      <Disclaimer>{t('code.help')}</Disclaimer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: TYPOGRAPHY.title1.fontSize,
    fontWeight: '700',
    letterSpacing: 10,
    textAlign: 'center',
  },
});
