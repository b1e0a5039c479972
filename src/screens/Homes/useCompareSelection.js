import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useToast } from '../../components/ui';
import { MAX_COMPARED_COUNT } from '../../lib/compare';
import { selectShortlist } from '../../redux/homeSelectors';

/**
 * The homes ticked for comparison, in list order. They are a route parameter, so that another
 * screen can preselect one. A home that is no longer saved drops out.
 */
export function useCompareSelection() {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const showToast = useToast();
  const tickedIds = useRoute().params?.selectedIds ?? [];
  const selectedIds = useSelector(selectShortlist)
    .map((home) => home.id)
    .filter((id) => tickedIds.includes(id));

  function toggleHome(propertyId) {
    const nextIds = selectedIds.includes(propertyId)
      ? selectedIds.filter((id) => id !== propertyId)
      : [...selectedIds, propertyId];
    if (nextIds.length > MAX_COMPARED_COUNT) showToast({ message: t('saved.selectionLimit') });
    else navigation.setParams({ selectedIds: nextIds });
  }

  return { selectedIds, toggleHome };
}
