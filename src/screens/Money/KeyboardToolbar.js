import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Row } from '../../components/ui';
import { SaveScenarioButton } from './Scenarios/SaveScenarioButton';

/** Sits above the number keyboard, which has no return key on iOS. */
export function KeyboardToolbar(saveProps) {
  const { t } = useTranslation();
  return (
    <Row spread>
      <SaveScenarioButton isCompact variant="tinted" {...saveProps} />
      <Button isCompact variant="text" title={t('actions.done')} onPress={Keyboard.dismiss} />
    </Row>
  );
}
