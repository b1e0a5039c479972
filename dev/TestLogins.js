import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Chip, OptionSheet, useToast } from '../src/components/ui';
import { SPACING } from '../src/constants/theme';
import { signIn } from '../src/redux/sessionActions';
import { selectUser } from '../src/redux/sessionSlice';
import { useServices } from '../src/services/ServicesContext';

/** Signs in to the dev server's sample accounts without a code. */
export function TestLogins() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { apiClient, apiUrl } = useServices();
  const [logins, setLogins] = useState(null);
  const insetStyle = { top: useSafeAreaInsets().top + SPACING.sm };
  if (useSelector(selectUser)) return null;

  const showFailure = () => showToast({ message: `The dev server at ${apiUrl} did not answer.` });

  function loadLogins() {
    apiClient.request({ url: '/dev/logins' }).then(setLogins, showFailure);
  }

  function signInAs(email) {
    apiClient
      .request({ method: 'POST', url: '/dev/sign-in', data: { email } })
      .then((session) => dispatch(signIn(session)), showFailure);
  }

  return (
    <>
      <Chip label="Test logins" onPress={loadLogins} style={[styles.chip, insetStyle]} />
      {logins && (
        <OptionSheet
          title="Test logins"
          options={logins.map(({ email, label }) => ({ value: email, label, hint: email }))}
          onChange={signInAs}
          onClose={() => setLogins(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { position: 'absolute', right: SPACING.sm },
});
