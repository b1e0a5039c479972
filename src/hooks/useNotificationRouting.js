import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationRouting() {
  const { notifications } = useServices();
  const openRoute = useEffectEvent(useLinkTo());
  useEffect(() => notifications.subscribeToTaps((route) => openRoute(route)), [notifications]);
}
