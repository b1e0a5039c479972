import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, useToast } from '../../components/ui';
import { RADII } from '../../constants/theme';
import { MAX_PHOTO_COUNT } from '../../lib/homes';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { THUMBNAIL_SIZE } from './Thumbnails';

export function AddPhotoButton({ home, isLabelled, onAdded }) {
  const { t } = useTranslation('homes');
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    if (home.photos.length < MAX_PHOTO_COUNT) setIsSheetOpen(true);
    else showToast({ message: t('photos.limit', { count: MAX_PHOTO_COUNT }) });
  }

  const buttonProps = { variant: 'tinted', icon: 'camera-outline', onPress: openSheet };
  return (
    <>
      {isLabelled ? (
        <Button {...buttonProps} isCompact title={t('photos.add')} style={styles.labelled} />
      ) : (
        <IconButton {...buttonProps} label={t('photos.add')} style={styles.tile} />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          propertyId={home.id}
          onAdded={onAdded}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelled: { flex: 1 },
  tile: { ...THUMBNAIL_SIZE, borderRadius: RADII.field },
});
