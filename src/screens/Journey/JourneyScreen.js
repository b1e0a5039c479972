import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SyncNotices } from '../../components/SyncNotices';
import { Avatar, ListCard, Screen, TabHeader, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import {
  selectCurrentStage,
  selectJourneySummary,
  selectStages,
} from '../../redux/journeySelectors';
import { selectPartner } from '../../redux/records';
import { selectUser } from '../../redux/sessionSlice';
import { FinishedCard } from './FinishedCard';
import { JourneyHero } from './JourneyHero';
import { ProfileSwitches } from './ProfileSwitches';
import { StageRow } from './StageRow';

function OwnerAvatars({ onPress }) {
  const { t } = useTranslation('journey');
  const user = useSelector(selectUser);
  const partner = useSelector(selectPartner);
  if (!partner) return null;
  return (
    <Touchable
      aria-label={t('overview.sharedWith', { name: partner.displayName })}
      onPress={onPress}
      style={styles.owners}
    >
      <Avatar size="small" tone="primary" name={user.displayName} />
      <Avatar size="small" tone="warning" name={partner.displayName} style={styles.overlapping} />
    </Touchable>
  );
}

export function JourneyScreen({ navigation }) {
  const { t } = useTranslation('journey');
  const stages = useSelector(selectStages);
  const currentStage = useSelector(selectCurrentStage);
  const summary = useSelector(selectJourneySummary);
  return (
    <Screen
      header={
        <TabHeader title={t('title')}>
          <OwnerAvatars onPress={() => navigation.navigate('Partner')} />
        </TabHeader>
      }
    >
      <SyncNotices />
      {summary.isFinished ? <FinishedCard /> : <JourneyHero summary={summary} />}
      <ListCard>
        {stages.map((stage) => (
          <StageRow
            key={stage.index}
            stage={stage}
            isCurrent={stage.index === currentStage && !summary.isFinished}
            onPress={() => navigation.navigate('Stage', { stageIndex: stage.index })}
          />
        ))}
      </ListCard>
      <ProfileSwitches />
    </Screen>
  );
}

const styles = StyleSheet.create({
  owners: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  overlapping: { marginLeft: -SPACING.xs },
});
