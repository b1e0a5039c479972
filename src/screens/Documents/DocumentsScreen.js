import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetDocumentsQuery } from '../../api/documents';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Button,
  EmptyState,
  Header,
  ListCard,
  ListSkeleton,
  LoadError,
  Screen,
  SectionHeader,
  Text,
} from '../../components/ui';
import { groupByStage } from '../../lib/documents';
import { selectCurrentStage } from '../../redux/journeySelectors';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';
import { UploadSheet } from './UploadSheet';

function DocumentGroups({ documents, leadingStageIndex, onShowActions }) {
  const { t } = useTranslation('documents');
  if (documents.length === 0) {
    return <EmptyState illustration="documents" title={t('empty')} message={t('emptyAdvice')} />;
  }
  return groupByStage(documents, leadingStageIndex).map((group) => (
    <Fragment key={group.stageIndex}>
      <SectionHeader
        title={t(`common:stages.${group.stageIndex}`)}
        detail={t('fileCount', { count: group.documents.length })}
      />
      <ListCard testID={`stage-${group.stageIndex}-documents`}>
        {group.documents.map((document) => (
          <DocumentRow key={document.id} document={document} onShowActions={onShowActions} />
        ))}
      </ListCard>
    </Fragment>
  ));
}

export function DocumentsScreen({ route }) {
  const { t } = useTranslation('documents');
  const { data, error, refetch } = useGetDocumentsQuery();
  const currentStage = useSelector(selectCurrentStage);
  const [isUploadSheetOpen, setIsUploadSheetOpen] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedDocument = data?.items.find(({ id }) => id === selectedId);
  const stageIndex = route.params?.stageIndex;

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <>
          <Button
            icon="cloud-upload-outline"
            title={t('upload.title')}
            onPress={() => setIsUploadSheetOpen(true)}
          />
          <Text variant="caption" color="foregroundMuted" align="center">
            {t('upload.limits')}
          </Text>
        </>
      }
    >
      <OfflineNotice message={t('offline')} />
      {data && (
        <DocumentGroups
          documents={data.items}
          leadingStageIndex={stageIndex}
          onShowActions={setSelectedId}
        />
      )}
      {!data && error && <LoadError title={t('loadFailed')} error={error} onRetry={refetch} />}
      {!data && !error && <ListSkeleton />}
      {isUploadSheetOpen && (
        <UploadSheet
          defaultStageIndex={stageIndex ?? currentStage}
          isJourneyFull={data?.remainingCount === 0}
          onClose={() => setIsUploadSheetOpen(false)}
        />
      )}
      {selectedDocument && (
        <DocumentSheet document={selectedDocument} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
