import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveHomeButton } from '../../components/SaveHomeButton';
import { BackButton, createThemedStyles, Text, useTheme } from '../../components/ui';
import { SPACING } from '../../constants/theme';

/** Floats over the gallery, and becomes a solid bar once the gallery has scrolled away. */
export function DetailHeader({ home, listing, isFilled, onRemoved }) {
  const styles = useStyles();
  const { colors } = useTheme();

  const isFocused = useIsFocused();
  const insetStyle = { paddingTop: useSafeAreaInsets().top + SPACING.sm };

  return (
    <View style={[styles.header, insetStyle, isFilled && styles.filled]}>
      {isFocused && !isFilled && <StatusBar style="light" />}
      {!isFilled && (
        <LinearGradient
          colors={[colors.scrim, colors.transparent]}
          style={[StyleSheet.absoluteFill, styles.shade]}
        />
      )}
      <BackButton />
      {isFilled && (
        <Text variant="headline" align="center" numberOfLines={1} style={styles.title}>
          {home.address}
        </Text>
      )}
      <SaveHomeButton listing={listing} onRemoved={onRemoved} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  filled: {
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  shade: { pointerEvents: 'none' },
  title: { flex: 1 },
}));
