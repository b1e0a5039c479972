import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Button, EmptyState, Header, Screen } from '../../components/ui';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../lib/compare';
import { returnToHomes } from '../../navigation/returnToHomes';
import { selectSavedHome } from '../../redux/homeSelectors';
import { Comparison } from './Comparison';

/** A home drops out when it is removed, which a partner can do at any time. */
const selectComparedHomes = (propertyIds) => (state) =>
  [...new Set(propertyIds)]
    .map((propertyId) => selectSavedHome(propertyId)(state))
    .filter(Boolean)
    .slice(0, MAX_COMPARED_COUNT);

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation('compare');
  const homes = useSelector(selectComparedHomes(route.params.propertyIds), shallowEqual);
  if (homes.length >= MIN_COMPARED_COUNT) return <Comparison homes={homes} />;
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState illustration="homes" title={t('tooFew.title')} message={t('tooFew.message')}>
        <Button
          title={t('tooFew.action')}
          onPress={() => returnToHomes(navigation, { view: 'saved' })}
        />
      </EmptyState>
    </Screen>
  );
}
