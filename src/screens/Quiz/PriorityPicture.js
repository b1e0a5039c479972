import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';

const SOURCES = {
  space: require('../../../assets/quiz/space.webp'),
  garden: require('../../../assets/quiz/garden.webp'),
  character: require('../../../assets/quiz/character.webp'),
  low_upkeep: require('../../../assets/quiz/low_upkeep.webp'),
  commute: require('../../../assets/quiz/commute.webp'),
  quiet: require('../../../assets/quiz/quiet.webp'),
  schools: require('../../../assets/quiz/schools.webp'),
  parking: require('../../../assets/quiz/parking.webp'),
  low_bills: require('../../../assets/quiz/low_bills.webp'),
  home_office: require('../../../assets/quiz/home_office.webp'),
  step_free: require('../../../assets/quiz/step_free.webp'),
  quick_move: require('../../../assets/quiz/quick_move.webp'),
};

/** `style` gives the width. */
export function PriorityPicture({ priorityId, style }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={SOURCES[priorityId]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 7 / 6, overflow: 'hidden', borderRadius: RADII.button },
});
