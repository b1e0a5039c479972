import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { keepDifferences } from '../../lib/compare';
import { Column, Icon, Notice, Row, Switch, Text, useListContentStyle } from '../ui';
import { ColumnHeaders } from './ColumnHeaders';
import { useTableLayout } from './layout';
import { RowGroup } from './RowGroup';

function Toolbar({ isDifferencesOnly, onChangeDifferencesOnly }) {
  const { t } = useTranslation('compare');
  return (
    <Row spread wrap gap="xs" style={styles.toolbar}>
      <Row gap="xs">
        <Icon name="checkmark-circle" size={16} color="success" />
        <Text variant="small" weight="medium" color="success">
          {t('table.legend')}
        </Text>
      </Row>
      <Row gap="sm">
        <Text aria-hidden variant="small" weight="medium">
          {t('table.differencesOnly')}
        </Text>
        <Switch
          label={t('table.differencesOnly')}
          value={isDifferencesOnly}
          onChange={onChangeDifferencesOnly}
        />
      </Row>
    </Row>
  );
}

/**
 * Two to four equal columns under a pinned header. It scrolls vertically only, so it belongs in a
 * `ListScreen`. A cell with `editFields` is a button that calls `onEditCell(column.key, editFields)`.
 *
 * @param {object} props
 * @param {{key: string, title: string, subtitle?: string, picture?: import('react').ReactNode,
 *   onPress?: () => void}[]} props.columns
 * @param {{key: string, title: string, rows: {key: string, label: string, isTotal?: boolean,
 *   isProse?: boolean, cells: import('../../lib/compare/cells').Cell[]}[]}[]} props.groups
 */
export function CompareTable({ columns, groups, footer, onEditCell }) {
  const { t } = useTranslation('compare');
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const visibleGroups = isDifferencesOnly ? keepDifferences(groups) : groups;
  const layout = useTableLayout(columns.length);

  return (
    <Column fill gap="none">
      <ColumnHeaders columns={columns} layout={layout} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useListContentStyle(), layout.styles.margin]}
      >
        <Toolbar
          isDifferencesOnly={isDifferencesOnly}
          onChangeDifferencesOnly={setIsDifferencesOnly}
        />
        {visibleGroups.map((group) => (
          <RowGroup
            key={group.key}
            group={group}
            columns={columns}
            layout={layout}
            onEditCell={onEditCell}
          />
        ))}
        {visibleGroups.length === 0 && <Notice message={t('table.noDifferences')} />}
        {footer}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginBottom: -SPACING.sm, paddingHorizontal: SPACING.md },
});
