import { useTranslation } from 'react-i18next';

import { Column, HeroCard, ProgressRing, Row, Text } from '../../components/ui';

function getHeadingKey({ doneStageCount, doneTaskCount }) {
  if (doneStageCount > 0) return 'overview.stagesDone';
  return doneTaskCount > 0 ? 'overview.underway' : 'overview.start';
}

export function JourneyHero({ summary }) {
  const { t } = useTranslation('journey');
  const { doneStageCount, doneTaskCount, taskCount, donePercent } = summary;
  return (
    <HeroCard>
      <Row>
        <Column fill gap="none">
          <Text variant="control" weight="regular" color="heroForegroundMuted">
            {t('overview.label')}
          </Text>
          <Text variant="title1" color="white">
            {t(getHeadingKey(summary), { count: doneStageCount })}
          </Text>
          <Text variant="small" color="heroForegroundMuted">
            {t('overview.tasksTicked', { doneCount: doneTaskCount, taskCount })}
          </Text>
        </Column>
        <ProgressRing
          progress={donePercent / 100}
          value={`${donePercent}%`}
          caption={t('overview.ringCaption')}
        />
      </Row>
    </HeroCard>
  );
}
