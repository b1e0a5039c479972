import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Avatar,
  Column,
  createThemedStyles,
  HeroCard,
  HeroDivider,
  Row,
  Text,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectRaters } from '../../redux/homeSelectors';
import { selectJointRatingCounts } from '../../redux/partnerSelectors';

export function PartnerHero({ partner }) {
  const { t } = useTranslation('partner');
  const styles = useStyles();
  const raters = useSelector(selectRaters);
  const counts = useSelector(selectJointRatingCounts);
  return (
    <HeroCard>
      <Row>
        <Column fill gap="none">
          <Text variant="small" color="heroForegroundMuted">
            {t('linked.label')}
          </Text>
          <Text role="heading" variant="title2" color="white" numberOfLines={3}>
            {t('linked.title', { name: partner.displayName })}
          </Text>
        </Column>
        <Row gap="none">
          {raters.map(({ id, displayName, tone, isCurrentUser }) => (
            <Avatar
              key={id}
              name={displayName}
              tone={tone}
              style={[styles.avatar, !isCurrentUser && styles.overlap]}
            />
          ))}
        </Row>
      </Row>
      <HeroDivider />
      <Row style={styles.counts}>
        {Object.entries(counts).map(([name, count]) => (
          <Column key={name} accessible fill gap="none">
            <Text variant="title2" color="white">
              {count}
            </Text>
            <Text variant="small" color="heroForegroundMuted">
              {t(`linked.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { borderWidth: 1, borderColor: colors.accentBorder },
  overlap: { marginLeft: -SPACING.sm },
  counts: { alignItems: 'flex-start' },
}));
