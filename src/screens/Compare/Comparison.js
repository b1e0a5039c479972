import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompareTable } from '../../components/CompareTable';
import { HomeFieldsSheet } from '../../components/homeForm';
import { HomePicture } from '../../components/HomePicture';
import { Header, ListScreen } from '../../components/ui';
import { RADII } from '../../constants/theme';
import { ComparisonFooter } from './ComparisonFooter';
import { RatingSheet } from './RatingSheet';
import { ShareComparisonButton } from './ShareComparisonButton';
import { useComparison } from './useComparison';

function CellEditor({ home, fields, onClose }) {
  return fields.includes('rating') ? (
    <RatingSheet home={home} onClose={onClose} />
  ) : (
    <HomeFieldsSheet home={home} fields={fields} onClose={onClose} />
  );
}

export function Comparison({ homes }) {
  const { t } = useTranslation('compare');
  const navigation = useNavigation();
  const comparison = useComparison(homes);
  const [cellEdit, setCellEdit] = useState(null);
  const editedHome = homes.find((home) => home.id === cellEdit?.propertyId);

  function editCell(propertyId, fields) {
    if (fields.includes('savings')) navigation.navigate('Situation');
    else setCellEdit({ propertyId, fields });
  }

  const columns = comparison.columns.map((column, index) => ({
    ...column,
    picture: <HomePicture home={homes[index]} style={styles.picture} />,
    onPress: () => navigation.push('HomeDetail', { propertyId: column.key }),
  }));

  return (
    <ListScreen
      header={
        <Header title={t('titleWithCount', { count: homes.length })}>
          <ShareComparisonButton comparison={comparison} />
        </Header>
      }
    >
      <CompareTable
        columns={columns}
        groups={comparison.groups}
        footer={<ComparisonFooter comparison={comparison} onEditFields={editCell} />}
        onEditCell={editCell}
      />
      {editedHome && (
        <CellEditor home={editedHome} fields={cellEdit.fields} onClose={() => setCellEdit(null)} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the pinned header small with two wide columns.
  picture: { width: '100%', aspectRatio: 1.3, maxHeight: 96, borderRadius: RADII.field },
});
