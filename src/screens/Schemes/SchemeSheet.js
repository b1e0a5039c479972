import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Icon, Notice, Row, Text } from '../../components/ui';
import { useWebPageOpener } from '../../hooks/useWebPageOpener';
import { SchemeBadges } from './SchemeBadges';
import { formatCalendarDate, useSchemeText } from './useSchemeText';

const OUTCOME_ICONS = {
  met: { name: 'checkmark-circle', color: 'success' },
  unmet: { name: 'close-circle', color: 'danger' },
  unknown: { name: 'help-circle', color: 'warning' },
  unconfirmed: { name: 'alert-circle', color: 'warning' },
};

function CheckRow({ outcome, text }) {
  const { t } = useTranslation('schemes');
  return (
    <Row
      accessible
      role="group"
      aria-label={`${t(`outcomes.${outcome}`)}. ${text}`}
      gap="sm"
      style={styles.check}
    >
      <Icon {...OUTCOME_ICONS[outcome]} />
      <Text style={styles.checkText}>{text}</Text>
    </Row>
  );
}

export function SchemeSheet({ result, onAnswer, onClose }) {
  const { t } = useTranslation('schemes');
  const { describeCheck, benefitText } = useSchemeText(result);
  const { scheme, checks, missingFacts } = result;
  const openWebPage = useWebPageOpener(t('detail.linkFailed', { url: scheme.url }));
  const hasQuestions = missingFacts.length > 0;
  // An unanswered question is irrelevant once another rule has excluded the scheme.
  const visibleChecks = checks.filter(({ outcome }) => hasQuestions || outcome !== 'unknown');

  return (
    <BottomSheet
      title={scheme.name}
      onClose={onClose}
      footer={
        <>
          {hasQuestions && (
            <Button
              title={t('answerQuestions', { count: missingFacts.length })}
              onPress={onAnswer}
            />
          )}
          <Button
            role="link"
            variant={hasQuestions ? 'text' : 'primary'}
            trailingIcon="open-outline"
            title={t('detail.officialLink')}
            onPress={() => openWebPage(scheme.url)}
          />
        </>
      }
    >
      <SchemeBadges result={result} />
      <Text weight="semibold">{scheme.summary}</Text>
      <Text color="foregroundMuted">{scheme.description}</Text>
      {benefitText && <Notice tone="success" icon="pricetag-outline" message={benefitText} />}
      <Text role="heading" variant="headline">
        {t('detail.rules')}
      </Text>
      {visibleChecks.map((check) => (
        <CheckRow key={check.code} outcome={check.outcome} text={describeCheck(check)} />
      ))}
      <Text variant="caption" color="foregroundMuted">
        {t('detail.checkedOn', { date: formatCalendarDate(scheme.checkedOn) })} {t('disclaimer')}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  check: { alignItems: 'flex-start' },
  checkText: { flex: 1 },
});
