import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Notice } from '../../components/ui';
import { deletePhoto, retryPhotoUpload } from '../../redux/photoActions';

/** Shows the oldest photo that the server refused, with its reason, to retry or discard. */
export function RejectedPhotoNotice({ photos, style }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();
  const photo = photos.find(({ rejectionMessage }) => rejectionMessage);
  if (!photo) return null;
  return (
    <Notice
      tone="danger"
      title={t('photos.rejected')}
      message={photo.rejectionMessage}
      style={style}
      actions={[
        {
          title: t('common:actions.tryAgain'),
          onPress: () => dispatch(retryPhotoUpload(photo.id)),
        },
        { title: t('photos.discard'), onPress: () => dispatch(deletePhoto(photo.id)) },
      ]}
    />
  );
}
