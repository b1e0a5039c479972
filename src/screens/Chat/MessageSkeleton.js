import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/ui';
import { RADII } from '../../constants/theme';

export function MessageSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={72} borderRadius={RADII.card} style={styles.own} />
      <SkeletonBlock width="75%" height={92} borderRadius={RADII.card} />
      <SkeletonBlock width="45%" height={44} borderRadius={RADII.card} style={styles.own} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ own: { alignSelf: 'flex-end' } });
