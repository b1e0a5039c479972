import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../../components/ui';

const STATUS_APPEARANCES = {
  possibly_eligible: { tone: 'success', icon: 'checkmark-circle' },
  need_more_info: { tone: 'warning', icon: 'help-circle' },
  not_eligible: { tone: 'neutral', icon: 'close-circle' },
};

export function SchemeBadges({ result: { status, availability }, ...rowProps }) {
  const { t } = useTranslation('schemes');
  return (
    <Row wrap gap="xs" {...rowProps}>
      <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />
      {availability && <Badge icon="calendar-outline" label={t(`availability.${availability}`)} />}
    </Row>
  );
}
