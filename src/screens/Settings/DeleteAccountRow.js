import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { BottomSheet, Button, ListItem, Notice, Text } from '../../components/ui';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { formatPurgeDate } from '../../lib/accountDeletion';

const CONSEQUENCE_ICONS = {
  buyer: { records: 'trash-outline', partner: 'people-outline', messages: 'chatbubbles-outline' },
  professional: { profile: 'person-outline', threads: 'chatbubbles-outline' },
};

/** A successful request removes the row, and this sheet with it. */
function DeletionSheet({ userRole, onClose }) {
  const { t } = useTranslation('settings');
  const { requestDeletion, error, isLoading } = useAccountDeletion();

  return (
    <BottomSheet
      title={t('deletion.title')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
          <Button
            variant="danger"
            title={t('deletion.confirm')}
            isLoading={isLoading}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <Text>{t('deletion.message', { date: formatPurgeDate(new Date()) })}</Text>
      {Object.entries(CONSEQUENCE_ICONS[userRole]).map(([name, icon]) => (
        <ListItem
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`deletion.consequences.${name}.title`)}
          subtitle={t(`deletion.consequences.${name}.detail`)}
        />
      ))}
    </BottomSheet>
  );
}

export function DeleteAccountRow({ userRole }) {
  const { t } = useTranslation('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        icon="trash-outline"
        tone="danger"
        title={t('deletion.row')}
        titleColor="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeletionSheet userRole={userRole} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
