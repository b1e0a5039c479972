import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

const SOURCES = {
  alerts: require('../../../assets/illustrations/empty_alerts.webp'),
  chats: require('../../../assets/illustrations/empty_chats.webp'),
  documents: require('../../../assets/illustrations/empty_documents.webp'),
  homes: require('../../../assets/illustrations/empty_homes.webp'),
  keys: require('../../../assets/illustrations/keys_celebration.webp'),
  offline: require('../../../assets/illustrations/offline.webp'),
  partner: require('../../../assets/illustrations/partner_link.webp'),
  scenarios: require('../../../assets/illustrations/empty_scenarios.webp'),
};

/** @param {{name: keyof typeof SOURCES, size?: 'small' | 'medium' | 'large'}} props */
export function Illustration({ name, size = 'large', style }) {
  return (
    <View aria-hidden style={[styles.frame, styles[size], style]}>
      <Image source={SOURCES[name]} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  small: { width: 112, height: 84 },
  medium: { width: 160, height: 120 },
  large: { width: 220, height: 165 },
});
