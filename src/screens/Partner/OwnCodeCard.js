import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useCreateLinkCodeMutation } from '../../api/partner';
import {
  Button,
  Card,
  createThemedStyles,
  FieldError,
  Icon,
  Row,
  Text,
  useToast,
} from '../../components/ui';
import { RADII } from '../../constants/theme';
import { useLocalValue } from '../../hooks/useLocalValue';
import { selectIsOffline } from '../../redux/connectionSlice';
import { selectJourney } from '../../redux/serverStateSlice';
import { useServices } from '../../services/ServicesContext';
import { SharingSummary } from './SharingSummary';
import { usePartnerRequest } from './usePartnerRequest';

function CodeCharacters({ code }) {
  const { t } = useTranslation('partner');
  const styles = useStyles();
  const characters = [...code];
  const label = t('ownCode.spelled', { characters: characters.join(' ') });
  return (
    <Row accessible role="img" aria-label={label} gap="sm">
      {characters.map((character, index) => (
        <View key={index} style={styles.character}>
          <Text variant="title1" color="accent" maxFontSizeMultiplier={1.2}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function CodeCard({ code, expiresAt }) {
  const { t } = useTranslation('partner');
  const { clipboard } = useServices();
  const showToast = useToast();

  async function copyCode() {
    await clipboard.copyText(code);
    showToast({ message: t('ownCode.copied') });
  }

  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text role="heading" weight="semibold">
          {t('ownCode.title')}
        </Text>
        <Row gap="xs">
          <Icon name="time-outline" size={16} color="foregroundMuted" />
          <Text variant="small" color="foregroundMuted">
            {t('ownCode.validity', { time: format(expiresAt, 'EEE HH:mm') })}
          </Text>
        </Row>
      </Row>
      <CodeCharacters code={code} />
      <Button icon="copy-outline" title={t('ownCode.copy')} onPress={copyCode} />
    </Card>
  );
}

/** A code gives access to the journey, so it is created only after its owner has read what is shared. */
export function OwnCodeCard() {
  const { t } = useTranslation('partner');
  const isOffline = useSelector(selectIsOffline);
  const journeyId = useSelector(selectJourney)?.id;
  const [linkCode, setLinkCode] = useLocalValue('linkCode');
  const { sendRequest, isLoading, errorMessage } = usePartnerRequest(useCreateLinkCodeMutation);

  async function createCode() {
    const createdCode = await sendRequest();
    if (createdCode) setLinkCode({ ...createdCode, journeyId });
  }

  // A link or unlink cancels the code, and changes the journey's id.
  if (linkCode && linkCode.journeyId === journeyId && isFuture(linkCode.expiresAt)) {
    return <CodeCard code={linkCode.code} expiresAt={linkCode.expiresAt} />;
  }
  return (
    <Card>
      <SharingSummary />
      <Button
        title={t('ownCode.create')}
        disabled={isOffline}
        isLoading={isLoading}
        onPress={createCode}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  character: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
}));
