import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, Column, FieldError, Row, Text, TextField } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { PROFESSIONAL_KINDS, PROFILE_TEXT_FIELDS } from '../../lib/professionals';

const INPUT_PROPS = {
  firm: { autoCapitalize: 'words', autoComplete: 'organization' },
  area: { autoComplete: 'postal-code', autoCorrect: false },
  regulatorNumber: { autoCapitalize: 'characters', autoCorrect: false },
  bio: { multiline: true, numberOfLines: 6 },
};

function KindField({ value, error, onChange }) {
  const { t } = useTranslation('professionals');
  return (
    <Column gap="sm">
      <Text aria-hidden variant="small" weight="medium" color="foregroundMuted">
        {t('fields.kind')}
      </Text>
      <Row role="radiogroup" aria-label={t('fields.kind')} gap="sm" wrap>
        {PROFESSIONAL_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
            style={styles.chip}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

export function ProfileFields({ values, errors, onChange }) {
  const { t } = useTranslation('professionals');
  return (
    <Card style={styles.card}>
      <KindField
        value={values.kind}
        error={errors.kind}
        onChange={(kind) => onChange('kind', kind)}
      />
      {PROFILE_TEXT_FIELDS.map((name) => (
        <TextField
          key={name}
          label={t(`fields.${name}`)}
          hint={t(`editor.hints.${name}`, { defaultValue: '' })}
          value={values[name]}
          error={errors[name]}
          onChangeText={(text) => onChange(name, text)}
          {...INPUT_PROPS[name]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  chip: { flexGrow: 1 },
});
