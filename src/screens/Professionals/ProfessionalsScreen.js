import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Column, Header, ListScreen, SegmentedControl } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { getDistanceUnit, PROFESSIONAL_KINDS } from '../../lib/professionals';
import { selectUser } from '../../redux/sessionSlice';
import { DirectoryFilters } from './DirectoryFilters';
import { DirectoryList } from './DirectoryList';
import { useSearchOrigin } from './useSearchOrigin';

export function ProfessionalsScreen({ navigation, route }) {
  const { t } = useTranslation('professionals');
  const unit = getDistanceUnit(useSelector(selectUser).region);
  const kind = PROFESSIONAL_KINDS.find((name) => name === route.params?.kind) ?? 'broker';
  const searchOrigin = useSearchOrigin();
  const [radius, setRadius] = useState(unit.defaultRadius);
  const criteria = { searchOrigin, unit, radius };
  return (
    <ListScreen header={<Header title={t('title')} />}>
      <Column style={styles.filters}>
        <SegmentedControl
          options={PROFESSIONAL_KINDS.map((value) => ({ value, label: t(`kindGroups.${value}`) }))}
          value={kind}
          onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
        />
        <DirectoryFilters {...criteria} onChangeRadius={setRadius} />
      </Column>
      <DirectoryList key={kind} {...criteria} kind={kind} onRemoveRadius={() => setRadius(null)} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
