import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { SchemeBadges } from './SchemeBadges';
import { useSchemeText } from './useSchemeText';

function useCardText(result) {
  const { describeCheck, benefitText } = useSchemeText(result);
  const { scheme, status, checks, decidingCheck } = result;
  if (status === 'not_eligible') return describeCheck(decidingCheck);
  if (decidingCheck) return `${scheme.summary} ${describeCheck(decidingCheck)}`;
  // The last check is the most specific. `benefitText` already states the price.
  const reason = checks.findLast(({ code }) => !benefitText || code !== 'price');
  return [benefitText ?? scheme.summary, reason && describeCheck(reason)].filter(Boolean).join(' ');
}

/** `children` go below the text, outside the card's touch area. */
export function SchemeCard({ result, onPress, children }) {
  const text = useCardText(result);
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.content}>
        <Row>
          <SchemeBadges fill result={result} />
          <Icon name="chevron-forward" size={18} color="outline" />
        </Row>
        <Text variant="headline">{result.scheme.name}</Text>
        <Text color="foregroundMuted">{text}</Text>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch area over the card's padding.
  content: { gap: 6, margin: -SPACING.lg, padding: SPACING.lg },
});
