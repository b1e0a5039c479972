import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { usePictureSource } from '../hooks/usePictureSource';
import { listPictures } from '../lib/homes';
import { selectIsOffline } from '../redux/connectionSlice';
import { HomeDrawing } from './HomeDrawing';
import { createThemedStyles } from './ui';

const FADE_DURATION_MS = 150;

/**
 * One picture of a saved home or a feed item, by default its first; `style` gives the size. A
 * drawing stands in for a picture that is absent or unreachable.
 */
export function HomePicture({ home, picture = listPictures(home)[0], style }) {
  const source = usePictureSource(picture);
  const isOffline = useSelector(selectIsOffline);
  // A failure hides the image only until the source or the connection changes, which retries it.
  const attemptKey = `${source?.uri} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const isImageShown = Boolean(source) && failedAttemptKey !== attemptKey;
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      {isImageShown ? (
        <Image
          source={source}
          recyclingKey={picture.id}
          transition={FADE_DURATION_MS}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <HomeDrawing home={home} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.accentTint },
}));
