import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvalidEntries } from '../../components/numberFields';
import { PriceRangeFields } from '../../components/search/PriceRangeFields';
import { BottomSheet, Button } from '../../components/ui';
import { isPriceRangeValid } from '../../lib/search';

/** Applies each valid range as it is typed, so the list is ready when the sheet closes. */
export function PriceSheet({ criteria, onChange, onClose }) {
  const { t } = useTranslation('browse');
  const [initialCriteria] = useState(criteria);
  const [draft, setDraft] = useState(criteria);
  const entries = useInvalidEntries();
  const isValid = !entries.hasInvalidEntry && isPriceRangeValid(draft);

  function updateBounds(bounds) {
    const nextDraft = { ...draft, ...bounds };
    setDraft(nextDraft);
    if (isPriceRangeValid(nextDraft)) onChange(nextDraft);
  }

  // Text that is invalid as a whole, such as "300.000", has had valid prefixes applied.
  function dismissSheet() {
    if (!isValid) onChange(initialCriteria);
    onClose();
  }

  function clearBounds() {
    onChange({ ...criteria, minPrice: null, maxPrice: null });
    onClose();
  }

  return (
    <BottomSheet
      title={t('price.title')}
      hasUnsavedChanges={!isValid}
      onClose={dismissSheet}
      footer={
        <>
          <Button isCompact variant="text" title={t('price.clear')} onPress={clearBounds} />
          <Button title={t('price.apply')} disabled={!isValid} onPress={onClose} />
        </>
      }
    >
      <PriceRangeFields criteria={draft} entries={entries} onChange={updateBounds} />
    </BottomSheet>
  );
}
