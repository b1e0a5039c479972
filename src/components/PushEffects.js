import {
  getPathFromState,
  LinkingContext,
  useLinkTo,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createPushReceiver, showSystemNotification } from '../api/pushReceiver';
import { useNotificationSettingsSync } from '../hooks/useNotificationSettings';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { selectSocketStatus } from '../redux/connectionSlice';
import { useServices } from '../services/ServicesContext';
import { useToast } from './ui';

// An unacknowledged notification stays on the server, so the next collection is the retry.
const ignoreFailure = () => {};

/** Skips a notification for the screen in front, and uses a toast when the phone blocks them. */
function useShowNotification() {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const navigation = useNavigation();
  const { options } = useContext(LinkingContext);
  const openRoute = useLinkTo();
  const showToast = useToast();

  return async function showNotification(notification) {
    const [currentPath] = getPathFromState(navigation.getRootState(), options.config).split('?');
    if (notification.route === currentPath) return;
    if ((await notifications.getPermission()) === 'granted') {
      await showSystemNotification(notifications, notification);
      return;
    }
    showToast({
      message: t('toast.message', { title: notification.title, body: notification.body }),
      actionLabel: t('toast.open'),
      onAction: () => openRoute(notification.route),
    });
  };
}

export function PushEffects() {
  const services = useServices();
  const { apiClient, backgroundTasks } = services;
  const receiver = createPushReceiver({ services, apiClient, show: useShowNotification() });

  useNotificationSettingsSync();
  useSocketEvent('notification.new', (item) => receiver.receive([item]).catch(ignoreFailure));

  // The status, not the `socket.opened` event: the socket may have opened before this mounted.
  const collect = useEffectEvent(() => receiver.collect().catch(ignoreFailure));
  const isSocketOpen = useSelector(selectSocketStatus) === 'open';
  useEffect(() => {
    if (isSocketOpen) collect();
  }, [isSocketOpen]);

  // Not stopped on unmount, which on Android also happens when the app closes.
  useEffect(() => {
    backgroundTasks.start();
  }, [backgroundTasks]);

  return null;
}
