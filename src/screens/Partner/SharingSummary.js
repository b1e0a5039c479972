import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text } from '../../components/ui';

function SharingRow({ icon, tone, title, items }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="none">
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="foregroundMuted">
          {items}
        </Text>
      </Column>
    </Row>
  );
}

export function SharingSummary() {
  const { t } = useTranslation('partner');
  return (
    <Column>
      <SharingRow
        icon="people-outline"
        tone="accent"
        title={t('sharing.sharedTitle')}
        items={t('sharing.sharedItems')}
      />
      <SharingRow
        icon="lock-closed-outline"
        tone="success"
        title={t('sharing.privateTitle')}
        items={t('sharing.privateItems')}
      />
    </Column>
  );
}
