import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Disclaimer } from '../../../components/ui';
import { useWebPageOpener } from '../../../hooks/useWebPageOpener';
import { describeRules } from '../describeCosts';

export const RulesSource = memo(function RulesSource({ rules }) {
  const { t } = useTranslation('money');
  const openWebPage = useWebPageOpener(t('tax.linkFailed', { url: rules.authorityUrl }));
  return (
    <Column gap="none">
      <Disclaimer>{describeRules(rules, t)}</Disclaimer>
      {rules.authorityUrl && (
        <Button
          isCompact
          role="link"
          variant="text"
          trailingIcon="open-outline"
          title={t('tax.source', { authority: rules.authorityName })}
          onPress={() => openWebPage(rules.authorityUrl)}
        />
      )}
    </Column>
  );
});
