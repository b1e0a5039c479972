import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { EXPORT_URL } from '../../api/account';
import { ListItem, useTheme, useToast } from '../../components/ui';
import { syncNow } from '../../redux/records';
import { useServices } from '../../services/ServicesContext';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { colors } = useTheme();
  const { apiClient, files, sharing } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData() {
    setIsExporting(true);
    try {
      // The server builds the export, so it needs this phone's unsent edits first.
      const { error } = await dispatch(syncNow());
      if (error) throw error;
      const name = t('export.fileName', { date: format(new Date(), 'yyyy-MM-dd') });
      const uri = await files.download(apiClient.getFileSource(EXPORT_URL), name);
      await sharing.shareFile({ uri, name, mimeType: 'application/zip' });
    } catch {
      showToast({ message: t('export.failed') });
    }
    setIsExporting(false);
  }

  return (
    <ListItem
      icon="download-outline"
      title={t('export.title')}
      subtitle={t(isExporting ? 'export.inProgress' : 'export.hint')}
      trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      aria-busy={isExporting}
      disabled={isExporting}
      onPress={exportData}
    />
  );
}
