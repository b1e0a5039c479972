import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, EmptyState } from '../../../components/ui';

export function ScenarioList({ scenarios, renderRow }) {
  const { t } = useTranslation('money');
  if (scenarios.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="scenarios"
        title={t('scenarios.emptyTitle')}
        message={t('scenarios.emptyMessage')}
      />
    );
  }
  return (
    <Column gap="none">
      {scenarios.map((scenario, index) => (
        <Fragment key={scenario.key}>
          {index > 0 && <Divider />}
          {renderRow(scenario)}
        </Fragment>
      ))}
    </Column>
  );
}
