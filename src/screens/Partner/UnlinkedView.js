import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineNotice } from '../../components/OfflineNotice';
import { Column, Header, Illustration, Screen, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { EnterCodeCard } from './EnterCodeCard';
import { OwnCodeCard } from './OwnCodeCard';

export function UnlinkedView() {
  const { t } = useTranslation('partner');
  return (
    <Screen header={<Header title={t('title')} />}>
      <OfflineNotice message={t('invite.offline')} />
      <Column gap="sm" style={styles.introduction}>
        <Illustration name="partner" />
        <Text role="heading" variant="title1" align="center">
          {t('invite.title')}
        </Text>
        <Text color="foregroundMuted" align="center">
          {t('invite.intro')}
        </Text>
      </Column>
      <OwnCodeCard />
      <EnterCodeCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
