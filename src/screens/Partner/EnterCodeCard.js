import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLinkPartnerMutation } from '../../api/partner';
import { Button, Card, Dialog, FieldError, Row, Text, TextField } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { parseLinkCode } from '../../lib/partner';
import { selectIsOffline } from '../../redux/connectionSlice';
import { SharingSummary } from './SharingSummary';
import { usePartnerRequest } from './usePartnerRequest';

export function EnterCodeCard() {
  const { t } = useTranslation('partner');
  const isOffline = useSelector(selectIsOffline);
  const [text, setText] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const { sendRequest, isLoading, errorMessage, setErrorMessage } =
    usePartnerRequest(useLinkPartnerMutation);
  const code = parseLinkCode(text);

  function handleChangeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
  }

  function requestConfirmation() {
    if (code === null) {
      setErrorMessage(t('enterCode.invalid'));
      return;
    }
    setIsConfirming(true);
  }

  function linkPartner() {
    setIsConfirming(false);
    sendRequest(code);
  }

  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="small" weight="medium" color="foregroundMuted">
        {t('enterCode.label')}
      </Text>
      <Row gap="sm">
        <TextField
          isLabelHidden
          label={t('enterCode.label')}
          placeholder={t('enterCode.placeholder')}
          value={text}
          isInvalid={Boolean(errorMessage)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={handleChangeText}
          onSubmitEditing={requestConfirmation}
          style={styles.field}
        />
        <Button
          variant="tinted"
          title={t('enterCode.submit')}
          disabled={isOffline}
          isLoading={isLoading}
          onPress={requestConfirmation}
        />
      </Row>
      <FieldError message={errorMessage} />
      {isConfirming && (
        <Dialog
          title={t('enterCode.confirmTitle')}
          message={t('enterCode.confirmMessage')}
          confirmLabel={t('enterCode.confirm')}
          onConfirm={linkPartner}
          onCancel={() => setIsConfirming(false)}
        >
          <SharingSummary />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  field: { flex: 1 },
});
