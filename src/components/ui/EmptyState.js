import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

/** `illustration` is an `Illustration` name; `children` are the actions. */
export function EmptyState({ illustration, title, message, isCompact = false, children, style }) {
  return (
    <Column gap="sm" style={[styles.container, !isCompact && styles.fullHeight, style]}>
      <Illustration name={illustration} size={isCompact ? 'small' : 'large'} />
      <Text role="heading" variant={isCompact ? 'headline' : 'title2'} align="center">
        {title}
      </Text>
      <Text color="foregroundMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && (
        <Column gap="xs" style={[styles.actions, !isCompact && styles.wideActions]}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  fullHeight: { flexGrow: 1, paddingVertical: SPACING.xxl },
  message: { maxWidth: 320 },
  actions: { marginTop: SPACING.sm, maxWidth: '100%' },
  wideActions: { minWidth: 220 },
});
