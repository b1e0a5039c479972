import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { PICTURE_ASPECT_RATIO } from './ListingCard';

export function ListingSkeleton({ cardCount }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock height="auto" borderRadius={0} style={styles.picture} />
          <Column gap="sm" style={styles.body}>
            <Row spread>
              <SkeletonBlock width="36%" height={22} />
              <SkeletonBlock width="34%" height={22} />
            </Row>
            <SkeletonBlock width="68%" />
            <SkeletonBlock width="50%" height={12} />
            <Divider />
            <Row spread>
              <SkeletonBlock width="44%" />
              <SkeletonBlock width="36%" />
            </Row>
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  body: { padding: SPACING.lg },
});
