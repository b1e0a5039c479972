import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '../../components/ui';
import { SPACING } from '../../constants/theme';

/** Stays above a lawyer's thread, except while the keyboard needs the room. */
export function BankDetailsWarning({ counterpart }) {
  const { t } = useTranslation('chats');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (counterpart?.kind !== 'lawyer' || isKeyboardVisible) return null;
  return (
    <Notice tone="warning" icon="call-outline" message={t('bankWarning')} style={styles.notice} />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs, paddingVertical: SPACING.sm },
});
