import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useGetDocumentsQuery } from '../../api/documents';
import { FileRow } from '../../components/documents/FileRow';
import { FileSourceList } from '../../components/documents/FileSourceList';
import { BottomSheet, Disclaimer, Divider, ListItem, Touchable } from '../../components/ui';
import { attachDocument, attachFile } from '../../redux/chatDrafts';
import { selectUser } from '../../redux/sessionSlice';

export function AttachSheet({ counterpart, onClose }) {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isBuyer = user?.role === 'buyer';
  const { data } = useGetDocumentsQuery(undefined, { skip: !isBuyer });
  const [isChoosingDocument, setIsChoosingDocument] = useState(false);
  const ownDocuments = data?.items.filter(({ ownerId }) => ownerId === user.id) ?? [];

  async function attach(thunk) {
    await dispatch(thunk);
    onClose();
  }

  if (isChoosingDocument) {
    return (
      <BottomSheet title={t('attach.fromDocuments')} onClose={onClose}>
        {ownDocuments.map((document) => (
          <Touchable
            key={document.id}
            onPress={() => attach(attachDocument(counterpart.id, document))}
          >
            <FileRow
              file={document}
              detail={t(`common:stages.${document.stageIndex}`)}
              style={styles.document}
            />
          </Touchable>
        ))}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={t('composer.attach')} onClose={onClose}>
      <FileSourceList
        isJourneyFull={data?.remainingCount === 0}
        onPick={(file) => attach(attachFile(counterpart.id, file))}
      >
        {ownDocuments.length > 0 && (
          <>
            <Divider />
            <ListItem
              icon="documents-outline"
              title={t('attach.fromDocuments')}
              onPress={() => setIsChoosingDocument(true)}
            />
          </>
        )}
      </FileSourceList>
      <Disclaimer>{t(isBuyer ? 'attach.buyerNote' : 'attach.professionalNote')}</Disclaimer>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ document: { minHeight: 48 } });
