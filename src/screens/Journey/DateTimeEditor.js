import { useTranslation } from 'react-i18next';

import { Button, Column, useTheme } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

/** The platform's date or time picker, open while it is mounted. `mode` is 'date' or 'time'. */
export function DateTimeEditor({ onChange, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isModal, Picker } = useServices().dateTimePicker;

  function confirmValue(date) {
    onChange(date);
    onClose();
  }

  if (isModal) return <Picker {...pickerProps} onChange={confirmValue} onDismiss={onClose} />;
  return (
    <Column gap="sm">
      <Picker {...pickerProps} theme={theme} onChange={onChange} />
      <Button
        isCompact
        variant="tinted"
        title={t('actions.done')}
        onPress={() => confirmValue(pickerProps.value)}
      />
    </Column>
  );
}
