import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BottomSheet, Column, Divider, ListItem, Notice } from '../../components/ui';
import { addPhoto } from '../../redux/photoActions';
import { useServices } from '../../services/ServicesContext';

function CameraDeniedNotice() {
  const { t } = useTranslation('homes');
  const { links } = useServices();
  return (
    <Notice
      tone="warning"
      title={t('photos.cameraDenied.title')}
      message={t('photos.cameraDenied.message')}
      actions={[{ title: t('common:actions.openSettings'), onPress: () => links.openSettings() }]}
    />
  );
}

/** Stays open under the system picker: iOS cannot present one while a modal is being dismissed. */
export function PhotoSourceSheet({ propertyId, onAdded, onClose }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();
  const { pickers } = useServices();
  /** @type {'idle' | 'picking' | 'cancelled' | 'denied' | 'failed'} */
  const [status, setStatus] = useState('idle');

  async function pickPhoto(source) {
    setStatus('picking');
    try {
      const result = await pickers.pickImage(source);
      if (result.status !== 'picked') {
        setStatus(result.status);
        return;
      }
      await dispatch(addPhoto({ propertyId, uri: result.file.uri }));
      onAdded();
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  const getItemProps = (source) => ({
    title: t(`photos.${source}`),
    disabled: status === 'picking',
    onPress: () => pickPhoto(source),
  });

  return (
    <BottomSheet title={t('photos.add')} onClose={onClose}>
      {status === 'denied' && <CameraDeniedNotice />}
      {status === 'failed' && <Notice tone="danger" message={t('photos.pickFailed')} />}
      <Column gap="none">
        <ListItem icon="camera-outline" {...getItemProps('camera')} />
        <Divider />
        <ListItem icon="images-outline" {...getItemProps('library')} />
      </Column>
    </BottomSheet>
  );
}
