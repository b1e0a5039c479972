import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetDocumentsQuery } from '../../api/documents';
import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListItem,
  Row,
  SectionHeader,
  Text,
} from '../../components/ui';
import { TOOLS, useOpenTool } from '../Journey/tools';

const TILE_TOOL_IDS = ['professionals', 'documents', 'partner', 'quiz', 'schemes', 'alerts'];

function NavigationTile({ icon, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} />
      <Column gap="none">
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="foregroundMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

export function ToolTiles({ partner }) {
  const { t } = useTranslation('dashboard');
  const openTool = useOpenTool();
  const fileCount = useGetDocumentsQuery().data?.items.length;
  const statusByToolId = {
    documents: fileCount && t('tools.documents.fileCount', { count: fileCount }),
    partner: partner && t('partner.linked', { name: partner.displayName }),
  };
  const getToolProps = (toolId) => ({
    icon: TOOLS[toolId].icon,
    title: t(`tools.${toolId}.title`),
    subtitle: statusByToolId[toolId] || t(`tools.${toolId}.subtitle`),
    onPress: () => openTool(toolId),
  });

  return (
    <>
      <SectionHeader title={t('tools.title')} />
      <ListCard>
        <ListItem {...getToolProps('ask')} />
      </ListCard>
      <Row wrap style={styles.grid}>
        {TILE_TOOL_IDS.map((toolId) => (
          <NavigationTile key={toolId} {...getToolProps(toolId)} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '45%' },
});
