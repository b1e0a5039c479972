import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';

export function SaveScenarioButton(props) {
  const { t } = useTranslation('money');
  return <Button icon="bookmark-outline" title={t('scenarios.save')} {...props} />;
}
