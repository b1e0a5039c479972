import { RADII } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../ui';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={128} borderRadius={RADII.card} />
      <SkeletonBlock height={190} borderRadius={RADII.card} />
      <SkeletonBlock height={116} borderRadius={RADII.card} />
    </Skeleton>
  );
}
