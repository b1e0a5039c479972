import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncNotices } from '../../components/SyncNotices';
import { IconButton, SegmentedControl, TabHeader } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { TOOL_NAMES } from './calculators';

const isMoneyMutation = ({ entity }) => entity === 'budget' || entity === 'scenario';

export const MoneyHeader = memo(function MoneyHeader({ tool, onSelectTool, onOpenScenarios }) {
  const { t } = useTranslation('money');
  return (
    <>
      <TabHeader title={t('title')} style={styles.header}>
        <IconButton
          icon="bookmarks-outline"
          label={t('scenarios.title')}
          onPress={onOpenScenarios}
        />
      </TabHeader>
      <SegmentedControl
        options={TOOL_NAMES.map((value) => ({ value, label: t(`tools.${value}`) }))}
        value={tool}
        onChange={onSelectTool}
      />
      <SyncNotices filter={isMoneyMutation} />
    </>
  );
});

const styles = StyleSheet.create({
  // The header scrolls with the content, which already has the screen margin.
  header: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
});
