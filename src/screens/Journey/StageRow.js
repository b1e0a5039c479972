import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';

const STAGE_ICONS = {
  1: 'calculator-outline',
  2: 'business-outline',
  3: 'search-outline',
  4: 'document-text-outline',
  5: 'construct-outline',
  6: 'create-outline',
  7: 'key-outline',
};

function getAppearance({ index, status }, isCurrent) {
  if (status === 'done')
    return { icon: 'checkmark', tone: 'success', color: 'success', weight: 'semibold' };
  const icon = STAGE_ICONS[index];
  if (isCurrent) return { icon, tone: 'primary', color: 'accent', weight: 'semibold' };
  return { icon, tone: status === 'in_progress' ? 'accent' : 'neutral', color: 'foregroundMuted' };
}

export function StageRow({ stage, isCurrent, onPress }) {
  const { t } = useTranslation('journey');
  const { index, status, doneCount, taskCount, progress } = stage;
  const { icon, tone, color, weight } = getAppearance(stage, isCurrent);
  const title = t('overview.stageTitle', { index, name: t(`common:stages.${index}`) });
  const labelParts = [
    title,
    isCurrent && t('overview.currentLabel'),
    t(`status.${status}`),
    t('stage.tasksDone', { doneCount, count: taskCount }),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="sm">
        <Row gap="sm">
          <Row fill wrap gap="sm">
            <Text weight="medium">{title}</Text>
            {isCurrent && <Badge tone="accent" label={t('overview.current')} />}
          </Row>
          <Text variant="small" weight={weight} color={color}>
            {status === 'done'
              ? t('status.done')
              : t('overview.taskCount', { doneCount, taskCount })}
          </Text>
        </Row>
        <ProgressBar progress={progress} />
      </Column>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
