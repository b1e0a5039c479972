import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useGetSocialProvidersQuery, useVerifyIdTokenMutation } from '../../api/socialSignIn';
import { Button, FieldError, Row } from '../../components/ui';
import { signIn } from '../../redux/sessionActions';
import { useServices } from '../../services/ServicesContext';

export function SocialSignInButtons() {
  const { t } = useTranslation('socialSignIn');
  const dispatch = useDispatch();
  const { socialAuth } = useServices();
  const { data: providers } = useGetSocialProvidersQuery(socialAuth.platform);
  const [verifyIdToken] = useVerifyIdTokenMutation();
  const [activeProviderId, setActiveProviderId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signInWith(provider) {
    setErrorMessage(null);
    setActiveProviderId(provider.id);
    try {
      const credential = await socialAuth.authorize(provider);
      if (!credential) return;
      const session = await verifyIdToken({ providerId: provider.id, credential }).unwrap();
      await dispatch(signIn(session));
    } catch (error) {
      const isApiError = 'status' in error;
      const name = t(`providers.${provider.id}`);
      setErrorMessage(isApiError ? getErrorMessage(error, t) : t('failed', { name }));
    } finally {
      setActiveProviderId(null);
    }
  }

  if (!providers?.length) return null;
  return (
    <>
      <Row gap="sm">
        {providers.map((provider) => (
          <Button
            key={provider.id}
            variant="tinted"
            icon={`logo-${provider.id}`}
            title={t(`providers.${provider.id}`)}
            aria-label={t('signInWith', { name: t(`providers.${provider.id}`) })}
            isLoading={activeProviderId === provider.id}
            disabled={![null, provider.id].includes(activeProviderId)}
            onPress={() => signInWith(provider)}
            style={styles.button}
          />
        ))}
      </Row>
      <FieldError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
