import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useSaveAlertMutation } from '../../api/alerts';
import { getErrorMessage } from '../../api/errors';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { changeArea, isPriceRangeValid, suggestMaxPrice } from '../../lib/search';
import { selectBudgetPrice } from '../../redux/searchSelectors';
import { useInvalidEntries } from '../numberFields';
import {
  BottomSheet,
  Button,
  DisclosureRow,
  Divider,
  FieldError,
  Notice,
  SelectRow,
  useToast,
} from '../ui';
import { AreaSheet } from './AreaSheet';
import { listMinBedsOptions, listTypeOptions } from './filterOptions';
import { PriceRangeFields } from './PriceRangeFields';

/**
 * Edits `alert`, or creates one when it is just search criteria without an `id`. `children` are
 * further actions below the fields.
 */
export function AlertSheet({ alert, onClose, children }) {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();
  const budgetPrice = useSelector(selectBudgetPrice(alert.currency));
  const [initialDraft] = useState(alert.id ? alert : suggestMaxPrice(alert, budgetPrice));
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entries = useInvalidEntries();
  const [saveAlert, { isLoading, error }] = useSaveAlertMutation();

  async function submitDraft() {
    setHasSubmitted(true);
    if (!draft.area || (await saveAlert(draft)).error) return;
    onClose();
    if (alert.id) return;
    showToast({ message: t('created') });
    requestPermission();
  }

  return (
    <BottomSheet
      title={t(alert.id ? 'editor.editTitle' : 'editor.newTitle')}
      hasUnsavedChanges={entries.hasInvalidEntry || !shallowEqual(draft, initialDraft)}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
          <Button
            title={t('editor.save')}
            disabled={entries.hasInvalidEntry || !isPriceRangeValid(draft)}
            isLoading={isLoading}
            onPress={submitDraft}
          />
        </>
      }
    >
      <CriteriaRows
        criteria={draft}
        areaError={hasSubmitted && !draft.area ? t('editor.areaRequired') : undefined}
        onChange={setDraft}
      />
      <PriceRangeFields
        criteria={draft}
        entries={entries}
        onChange={(bound) => setDraft({ ...draft, ...bound })}
      />
      {children}
    </BottomSheet>
  );
}

function CriteriaRows({ criteria, areaError, onChange }) {
  const { t } = useTranslation('browse');
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  return (
    <View>
      <DisclosureRow
        icon="location-outline"
        label={t('area.title')}
        valueLabel={criteria.area ?? t('common:actions.choose')}
        onPress={() => setIsAreaSheetOpen(true)}
      />
      <FieldError message={areaError} />
      <Divider />
      <SelectRow
        icon="bed-outline"
        label={t('beds.title')}
        options={listMinBedsOptions(t)}
        value={criteria.minBeds}
        onChange={(minBeds) => onChange({ ...criteria, minBeds })}
      />
      <Divider />
      <SelectRow
        icon="home-outline"
        label={t('type.title')}
        options={listTypeOptions(t)}
        value={criteria.type}
        onChange={(type) => onChange({ ...criteria, type })}
      />
      {isAreaSheetOpen && (
        <AreaSheet
          onChange={(area) => onChange(changeArea(criteria, area))}
          onClose={() => setIsAreaSheetOpen(false)}
        />
      )}
    </View>
  );
}
