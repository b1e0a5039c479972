import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { SchemeBadges } from './SchemeBadges';
import { useSchemeText } from './useSchemeText';

function useCardText(result) {
  const { t } = useTranslation('schemes');
  const { describeCheck, benefitText } = useSchemeText(result);
  const { scheme, status, decidingCheck } = result;
  if (status === 'not_eligible') return describeCheck(decidingCheck);
  if (decidingCheck) return `${scheme.summary} ${describeCheck(decidingCheck)}`;
  return `${benefitText ?? scheme.summary} ${t('meetsAllRules')}`;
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
