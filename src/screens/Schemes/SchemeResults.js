import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Disclaimer,
  ListCard,
  ListItem,
  Row,
  Text,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { listOpenQuestions } from '../../lib/schemes';
import { QuestionnaireSheet } from './QuestionnaireSheet';
import { SchemeCard } from './SchemeCard';
import { SchemeSheet } from './SchemeSheet';
import { useSchemeResults } from './useSchemeResults';

function getHeadingKey(results) {
  if (results.some(({ status }) => status === 'possibly_eligible')) return 'matches';
  if (results.some(({ missingFacts }) => missingFacts.length > 0)) return 'incomplete';
  return results.some(({ status }) => status === 'need_more_info') ? 'unconfirmed' : 'none';
}

function ResultsHeading({ results, region, children }) {
  const { t } = useTranslation('schemes');
  const count = results.filter(({ status }) => status === 'possibly_eligible').length;
  return (
    <Row wrap spread gap="sm" style={styles.heading}>
      <Column gap="none" style={styles.headingText}>
        <Text role="heading" variant="title2">
          {t(`heading.${getHeadingKey(results)}`, { count })}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {t('heading.region', { region: t(`common:regions.${region}`) })}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function SchemeResults({ schemes }) {
  const { t } = useTranslation('schemes');
  const navigation = useNavigation();
  const { region, results, applicableQuestions, answers, saveAnswer } = useSchemeResults(schemes);
  // `kind` is 'detail', 'openQuestions' or 'allQuestions'; `schemeId` limits it to one scheme.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const sheetResults = results.filter(({ scheme }) => scheme.id === (sheet?.schemeId ?? scheme.id));
  const incompleteResults = results.filter(({ missingFacts }) => missingFacts.length > 0);
  const openQuestions = listOpenQuestions(results);
  const hasAnswers = applicableQuestions.some(({ fact }) => (answers[fact] ?? null) !== null);
  const answerButton = (
    <Button
      isCompact
      title={t('answerQuestions', { count: openQuestions.length })}
      onPress={() => setSheet({ kind: 'openQuestions' })}
    />
  );

  return (
    <>
      <ResultsHeading results={results} region={region}>
        {hasAnswers && (
          <Button
            isCompact
            variant="tinted"
            title={t('editAnswers')}
            onPress={() => setSheet({ kind: 'allQuestions' })}
          />
        )}
      </ResultsHeading>
      {incompleteResults.length > 1 && (
        <Card>
          <ListItem
            icon="help-buoy-outline"
            title={t('intro.title')}
            subtitle={t('intro.message')}
            style={styles.intro}
          />
          {answerButton}
        </Card>
      )}
      {results.map((result) => (
        <SchemeCard
          key={result.scheme.id}
          result={result}
          onPress={() => setSheet({ kind: 'detail', schemeId: result.scheme.id })}
        >
          {incompleteResults.length === 1 && incompleteResults[0] === result && answerButton}
        </SchemeCard>
      ))}
      <ListCard>
        <ListItem
          icon="wallet-outline"
          title={t('budgetLink.title')}
          subtitle={t('budgetLink.subtitle')}
          onPress={() => navigation.setParams({ tool: 'costs' })}
        />
      </ListCard>
      <Disclaimer>{t('disclaimer')}</Disclaimer>
      {sheet?.kind === 'detail' && sheetResults.length > 0 && (
        <SchemeSheet
          result={sheetResults[0]}
          onAnswer={() => setSheet({ ...sheet, kind: 'openQuestions' })}
          onClose={closeSheet}
        />
      )}
      {sheet && sheet.kind !== 'detail' && (
        <QuestionnaireSheet
          questions={
            sheet.kind === 'allQuestions' ? applicableQuestions : listOpenQuestions(sheetResults)
          }
          answers={answers}
          onSaveAnswer={saveAnswer}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.xs, paddingVertical: SPACING.xs },
  headingText: { flexShrink: 1 },
  intro: { paddingVertical: 0 },
});
