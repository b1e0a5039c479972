import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HomePicture } from '../../components/HomePicture';
import { createThemedStyles, Touchable } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';

export const THUMBNAIL_SIZE = { width: 66, height: 54 };

const THUMBNAIL_GAP = SPACING.xs;

export function Thumbnails({ home, pictures, selectedIndex, onSelect }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const scrollRef = useRef(null);

  // Keeps the selected thumbnail in view, with one before it.
  useEffect(() => {
    const x = Math.max(0, selectedIndex - 1) * (THUMBNAIL_SIZE.width + THUMBNAIL_GAP);
    scrollRef.current.scrollTo({ x });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {pictures.map((picture, index) => (
        <Touchable
          key={picture.id}
          aria-label={t('photos.show', { position: index + 1, count: pictures.length })}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selected]}
        >
          <HomePicture home={home} picture={picture} style={styles.picture} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: THUMBNAIL_GAP },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    padding: 1,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  picture: { flex: 1, borderRadius: RADII.field - 3 },
}));
