import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Text, useTheme } from '../../components/ui';
import { SPACING } from '../../constants/theme';

const LOGO = require('../../../assets/logo.png');
const STREET = require('../../../assets/illustrations/welcome_street.webp');

export function WelcomeHeader() {
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  const insetStyle = { paddingTop: useSafeAreaInsets().top + SPACING.xxl };
  return (
    <>
      <LinearGradient
        colors={[colors.welcomeStart, colors.welcomeEnd]}
        style={[styles.sky, insetStyle]}
      >
        <Row gap="sm">
          <View aria-hidden>
            <Image source={LOGO} style={styles.logo} />
          </View>
          <Text variant="title2" color="white">
            {t('brand')}
          </Text>
        </Row>
        <Text role="heading" variant="displayWords" color="white" align="center">
          {t('headline')}
        </Text>
        <Text color="welcomeForegroundMuted" align="center">
          {t('tagline')}
        </Text>
      </LinearGradient>
      <View aria-hidden style={styles.street}>
        <Image source={STREET} style={StyleSheet.absoluteFill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  logo: { width: 40, height: 40 },
  street: { width: '100%', aspectRatio: 3 / 2, marginTop: -1 },
});
