import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * Asks before an action; without `onConfirm` it only informs. It is open while it is mounted. Over
 * a sheet, render it among the sheet's children: iOS cannot present two sibling modals.
 */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onDismiss={onCancel} style={styles.overlay}>
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="title2">
            {title}
          </Text>
          {Boolean(message) && <Text color="foregroundMuted">{message}</Text>}
          {children}
        </ScrollView>
        <Column gap="xs">
          {onConfirm && (
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              title={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          )}
          <Button
            variant={onConfirm ? 'text' : 'tinted'}
            title={cancelLabel ?? t(onConfirm ? 'actions.cancel' : 'actions.close')}
            onPress={onCancel}
          />
        </Column>
      </Card>
    </Overlay>
  );
}

export function DiscardDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm },
});
