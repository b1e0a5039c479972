import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getBackoffDelayMs } from '../lib/backoff';
import { selectIsOffline } from '../redux/connectionSlice';
import { advancePhotoQueue } from '../redux/photoActions';
import { selectNextQueuedPhoto } from '../redux/photoSelectors';

const selectCanUpload = (state) => Boolean(selectNextQueuedPhoto(state)) && !selectIsOffline(state);

/** Works through the photo queue while it is not empty and the phone is online. */
export function PhotoUploadEffects() {
  const dispatch = useDispatch();
  const canUpload = useSelector(selectCanUpload);

  useEffect(() => {
    if (!canUpload) return undefined;
    const controller = new AbortController();
    let timeoutId;

    function scheduleStep(delayMs, failureCount) {
      if (controller.signal.aborted) return;
      timeoutId = setTimeout(() => {
        dispatch(advancePhotoQueue(controller.signal)).then(
          () => scheduleStep(0, 0),
          () => scheduleStep(getBackoffDelayMs(failureCount), failureCount + 1),
        );
      }, delayMs);
    }

    scheduleStep(0, 0);
    return () => {
      controller.abort();
      clearTimeout(timeoutId);
    };
  }, [canUpload, dispatch]);

  return null;
}
