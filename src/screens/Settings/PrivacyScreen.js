import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, Notice, Screen, SectionHeader } from '../../components/ui';
import { Statements } from './Statements';

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <Notice
        icon="shield-checkmark-outline"
        title={t('privacy.summary.title')}
        message={t('privacy.summary.message')}
      />
      {t('privacy.sections', { returnObjects: true }).map(({ title, statements }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <Card>
            <Statements statements={statements} />
          </Card>
        </Fragment>
      ))}
      <Notice tone="neutral" title={t('noAdvice.title')} message={t('noAdvice.hint')} />
    </Screen>
  );
}
