import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createThemedStyles, Dialog, Icon, IconButton, Row, Text } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { deletePhoto } from '../../redux/photoActions';

function OverlayLabel({ icon, text }) {
  return (
    <Row gap="xs" style={useStyles().label}>
      <Icon name={icon} size={14} color="white" />
      <Text variant="caption" weight="semibold" color="white">
        {text}
      </Text>
    </Row>
  );
}

/** The position and upload state of the picture in view, and Delete for a buyer's own photo. */
export function PictureControls({ picture, position, count }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const dispatch = useDispatch();
  const [deletingId, setDeletingId] = useState(null);

  function confirmDeletion() {
    dispatch(deletePhoto(deletingId));
    setDeletingId(null);
  }

  return (
    <Row gap="sm" style={styles.controls}>
      {picture.isOwnPhoto && (
        <IconButton
          icon="trash-outline"
          label={t('photos.delete')}
          onPress={() => setDeletingId(picture.id)}
        />
      )}
      <Row fill wrap gap="sm" style={styles.labels}>
        {!picture.url && <OverlayLabel icon="cloud-upload-outline" text={t('photos.waiting')} />}
        <OverlayLabel icon="images-outline" text={t('photos.position', { position, count })} />
      </Row>
      {deletingId && (
        <Dialog
          isDestructive
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setDeletingId(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  labels: { justifyContent: 'flex-end', pointerEvents: 'none' },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.pictureOverlay,
  },
}));
