import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MortgageTermsSheet } from '../../components/MortgageTermsSheet';
import { RejectedEditsNotice } from '../../components/RejectedEditsNotice';
import { Disclaimer, ListCard, ListItem, Notice, SectionHeader } from '../../components/ui';
import { AgentChecklist } from './AgentChecklist';

export function ComparisonFooter({ comparison, onEditFields }) {
  const { t } = useTranslation('compare');
  const [isTermsSheetOpen, setIsTermsSheetOpen] = useState(false);
  const { columns, assumptions, currencyNote } = comparison;
  return (
    <>
      <RejectedEditsNotice
        filter={({ key }) => columns.some((column) => key.startsWith(column.key))}
      />
      {currencyNote && <Notice message={currencyNote} />}
      <ListCard>
        <ListItem
          icon="options-outline"
          title={assumptions}
          subtitle={t('assumptions.edit')}
          onPress={() => setIsTermsSheetOpen(true)}
        />
      </ListCard>
      <SectionHeader title={t('agent.title')} />
      {columns.map((column) => (
        <AgentChecklist
          key={column.key}
          column={column}
          onAnswer={(field) => onEditFields(column.key, [field])}
        />
      ))}
      <Disclaimer />
      {isTermsSheetOpen && <MortgageTermsSheet onClose={() => setIsTermsSheetOpen(false)} />}
    </>
  );
}
