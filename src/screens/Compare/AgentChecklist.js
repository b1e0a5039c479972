import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Notice, Row, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';

function Question({ text, homeName, onPress }) {
  const { t } = useTranslation('compare');
  return (
    <Touchable
      aria-label={`${homeName}, ${text}`}
      accessibilityHint={t('table.editHint')}
      onPress={onPress}
    >
      <Row gap="sm" style={styles.line}>
        <Icon name="help-circle-outline" color="foregroundMuted" />
        <Text variant="control" weight="regular" style={styles.text}>
          {text}
        </Text>
        <Icon name="add-circle-outline" color="accent" />
      </Row>
    </Touchable>
  );
}

/** One home's warnings and open questions. Pressing a question records its answer. */
export function AgentChecklist({ column: { title, fullAddress, warnings, questions }, onAnswer }) {
  const { t } = useTranslation('compare');
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        {fullAddress}
      </Text>
      {warnings.map(({ field, text }) => (
        <Notice key={field} tone="warning" message={text} style={styles.warning} />
      ))}
      {questions.map(({ field, text }) => (
        <Question key={field} text={text} homeName={title} onPress={() => onAnswer(field)} />
      ))}
      {warnings.length + questions.length === 0 && (
        <Row gap="sm" style={styles.line}>
          <Icon name="checkmark-circle-outline" color="success" />
          <Text variant="control" weight="regular" color="foregroundMuted" style={styles.text}>
            {t('agent.nothingToAsk')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  warning: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  line: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
