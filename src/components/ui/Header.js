import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/** The header of a tab. `children` are its icon buttons. */
export function TabHeader({ title, children, style }) {
  return (
    <Row gap="sm" style={[styles.header, style]}>
      <Text
        role="heading"
        variant="title1"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The header of a pushed screen. `children` are its icon buttons. */
export function Header({ title, onBack, children }) {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton onPress={onBack} />
      <Text
        role={title && 'heading'}
        variant="headline"
        align="center"
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <Row gap="sm" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

/** The header of a questionnaire. `leading` is its back or close button. */
export function StepHeader({ stepNumber, stepCount, leading }) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={styles.header}>
      {leading}
      <View style={styles.fill}>
        <ProgressBar isOutsideCard progress={stepNumber / stepCount} />
      </View>
      <Text variant="small" color="foregroundMuted">
        {t('stepOf', { stepNumber, stepCount })}
      </Text>
    </Row>
  );
}

/** The title above a card, with an optional `detail` text or `children` on the right. */
export function SectionHeader({ title, detail, children }) {
  return (
    <Row spread style={styles.section}>
      <Text role="heading" variant="headline" style={styles.sectionTitle}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color="foregroundMuted">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tabTitle: { flex: 1, minWidth: 0, paddingLeft: SPACING.xs },
  fill: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE },
  section: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  sectionTitle: { flexShrink: 1 },
});
