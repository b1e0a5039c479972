import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomePicture } from '../../components/HomePicture';
import { Row } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { listPictures } from '../../lib/homes';
import { AddPhotoButton } from './AddPhotoButton';
import { PictureControls } from './PictureControls';
import { RejectedPhotoNotice } from './RejectedPhotoNotice';
import { Thumbnails } from './Thumbnails';

const HEIGHT_RATIO = 0.7;
const MAX_HEIGHT = 420;
const SCROLL_THROTTLE_MS = 32;

/** `onResize` follows a change in the number of pictures, once a new last one can be scrolled to. */
function Pager({ home, pictures, size, listRef, onChangeIndex, onResize }) {
  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pictures}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_data, index) => ({ index, length: size.width, offset: size.width * index })}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) =>
        onChangeIndex(Math.round(nativeEvent.contentOffset.x / size.width))
      }
      onContentSizeChange={onResize}
      renderItem={({ item }) => <HomePicture home={home} picture={item} style={size} />}
    />
  );
}

/** The listing's pictures and the buyers' photos: one large, and all as thumbnails. */
export function Gallery({ home }) {
  const { width } = useWindowDimensions();
  const size = {
    width,
    height: Math.min(width * HEIGHT_RATIO, MAX_HEIGHT) + useSafeAreaInsets().top,
  };
  const pictures = listPictures(home);
  const listRef = useRef(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = Math.max(0, Math.min(scrolledIndex, pictures.length - 1));

  function showPicture(nextIndex) {
    setScrolledIndex(nextIndex);
    listRef.current?.scrollToOffset({ offset: nextIndex * width, animated: false });
  }

  return (
    <>
      <View style={size}>
        {pictures.length > 0 ? (
          <>
            <Pager
              home={home}
              pictures={pictures}
              size={size}
              listRef={listRef}
              onChangeIndex={setScrolledIndex}
              onResize={() => showPicture(index)}
            />
            <PictureControls
              picture={pictures[index]}
              position={index + 1}
              count={pictures.length}
            />
          </>
        ) : (
          <HomePicture home={home} style={size} />
        )}
      </View>
      {(home.isSaved || pictures.length > 1) && (
        <Row gap="sm" style={styles.margin}>
          {pictures.length > 0 && (
            <Thumbnails
              home={home}
              pictures={pictures}
              selectedIndex={index}
              onSelect={showPicture}
            />
          )}
          {home.isSaved && (
            <AddPhotoButton
              home={home}
              isLabelled={pictures.length === 0}
              onAdded={() => setScrolledIndex(pictures.length)}
            />
          )}
        </Row>
      )}
      <RejectedPhotoNotice photos={home.photos} style={styles.margin} />
    </>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: SPACING.lg },
});
