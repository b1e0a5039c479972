import { useTranslation } from 'react-i18next';

import { Text } from './Text';

/** The closing caption of a tool. `children` replace the default no-advice statement. */
export function Disclaimer({ children }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="foregroundMuted" align="center">
      {children ?? t('disclaimer')}
    </Text>
  );
}
