import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListCard, ListItem, SectionHeader } from '../../components/ui';
import { Statements } from './Statements';

function StatementRow({ name, icon }) {
  const { t } = useTranslation('settings', { keyPrefix: name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListItem
        icon={icon}
        title={t('title')}
        subtitle={t('hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('title')} onClose={() => setIsOpen(false)}>
          <Statements statements={t('statements', { returnObjects: true })} />
        </BottomSheet>
      )}
    </>
  );
}

export function AboutSection() {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t('sections.about')} />
      <ListCard>
        <StatementRow name="noAdvice" icon="information-circle-outline" />
        <StatementRow name="credits" icon="library-outline" />
      </ListCard>
    </>
  );
}
