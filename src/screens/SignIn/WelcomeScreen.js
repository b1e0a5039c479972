import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import {
  Column,
  createThemedStyles,
  Disclaimer,
  Notice,
  Screen,
  Text,
  Touchable,
} from '../../components/ui';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { selectHasSessionExpired } from '../../redux/sessionSlice';
import { EmailForm } from './EmailForm';
import { SocialSignInButtons } from './SocialSignInButtons';
import { WelcomeHeader } from './WelcomeHeader';

// Keeps the submit button, as well as the field, above the keyboard.
const KEYBOARD_CLEARANCE = 110;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const insetStyle = { paddingBottom: useSafeAreaInsets().bottom + SPACING.sm };
  return (
    <Screen
      isEdgeToEdge
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHeader />
      <View style={[styles.panel, insetStyle]}>
        {hasSessionExpired && <Notice tone="warning" message={t('expired')} />}
        <EmailForm />
        <SocialSignInButtons />
        <Touchable role="link" onPress={() => navigation.navigate('Privacy')} style={styles.legal}>
          <Column gap="none">
            <Disclaimer>{t('noAdvice')}</Disclaimer>
            <Disclaimer>
              {t('encrypted')}{' '}
              <Text variant="caption" weight="semibold" color="accent">
                {t('privacy')}
              </Text>
            </Disclaimer>
          </Column>
        </Touchable>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  panel: {
    gap: SPACING.md,
    marginTop: -RADII.sheet,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  legal: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
