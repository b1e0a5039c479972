import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { useDocumentDownload } from './useDocumentDownload';
import { useFileSharing } from './useFileSharing';

/** Downloads a document and shows it, here or in another app, as `fileViewer` allows. */
export function DocumentViewerScreen({ navigation, route: { params: document } }) {
  const { t } = useTranslation('documents');
  const { fileViewer } = useServices();
  const shareFile = useFileSharing();
  const downloadDocument = useDocumentDownload(document);
  const [file, setFile] = useState(null);
  /** @type {'downloadFailed' | 'noViewer' | null} */
  const [problem, setProblem] = useState(null);
  const { InlineView } = fileViewer;

  useEffect(() => {
    if (file || problem) return;
    downloadDocument().then(setFile, () => setProblem('downloadFailed'));
  }, [downloadDocument, file, problem]);

  useEffect(() => {
    if (!file || fileViewer.InlineView) return;
    fileViewer.openInOtherApp(file).then(
      () => navigation.isFocused() && navigation.goBack(),
      () => setProblem('noViewer'),
    );
  }, [file, fileViewer, navigation]);

  function renderContent() {
    if (problem) {
      return (
        <EmptyState
          illustration={file ? 'documents' : 'offline'}
          title={t('viewer.failed')}
          message={t(`problems.${problem}`)}
          style={styles.padded}
        >
          {!file && (
            <Button title={t('common:actions.tryAgain')} onPress={() => setProblem(null)} />
          )}
        </EmptyState>
      );
    }
    if (file && InlineView) return <InlineView file={file} />;
    return (
      <Skeleton style={styles.padded}>
        <SkeletonBlock height={440} borderRadius={RADII.card} />
      </Skeleton>
    );
  }

  return (
    <ListScreen
      header={
        <Header title={document.name}>
          <IconButton
            icon="share-outline"
            label={t('actions.shareOut')}
            disabled={!file}
            onPress={() => shareFile(file)}
          />
        </Header>
      }
    >
      {renderContent()}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: SPACING.lg } });
