import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

const TYPING_DELAY_MS = 600;

/**
 * Where a search starts: `origin` is `{place}`, `{position}` or empty. It is held in memory only.
 * `locationStatus` is 'locating', 'denied', 'unavailable' or null.
 */
export function useSearchOrigin() {
  const { location } = useServices();
  const [text, setText] = useState('');
  const [origin, setOrigin] = useState({});
  const [locationStatus, setLocationStatus] = useState(null);
  const latestActionIndex = useRef(0);

  const searchPlace = useMemo(
    () => debounce((place) => setOrigin(place ? { place } : {}), TYPING_DELAY_MS),
    [],
  );
  useEffect(() => searchPlace.cancel, [searchPlace]);

  function changeText(nextText) {
    latestActionIndex.current += 1;
    setText(nextText);
    setLocationStatus(null);
    searchPlace(nextText.trim());
  }

  function selectPlace(place) {
    changeText(place);
    searchPlace.flush();
  }

  async function locateDevice() {
    const actionIndex = (latestActionIndex.current += 1);
    setLocationStatus('locating');
    const { status, position } = await location.requestPosition();
    // Text typed during the wait wins over the late position.
    if (actionIndex !== latestActionIndex.current) return;
    setLocationStatus(position ? null : status);
    if (!position) return;
    searchPlace.cancel();
    setText('');
    setOrigin({ position });
  }

  return { text, origin, locationStatus, changeText, selectPlace, locateDevice };
}
