import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Chip,
  createThemedStyles,
  IconButton,
  OptionSheet,
  Row,
  TextField,
  useTheme,
} from '../../components/ui';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';

const MAX_PLACE_LENGTH = 120;

function PlaceField({ searchOrigin }) {
  const { t } = useTranslation('professionals');
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, origin, locationStatus, changeText, selectPlace, locateDevice } = searchOrigin;
  return (
    <TextField
      label={t('search.place')}
      isLabelHidden
      icon="location-outline"
      placeholder={t(origin.position ? 'search.nearYou' : 'search.place')}
      value={text}
      maxLength={MAX_PLACE_LENGTH}
      autoComplete="postal-code"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={changeText}
      onSubmitEditing={() => selectPlace(text)}
      trailing={
        locationStatus === 'locating' ? (
          <ActivityIndicator
            aria-label={t('location.locating')}
            color={colors.accent}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="plain"
            color="accent"
            icon={origin.position ? 'navigate' : 'navigate-outline'}
            label={t('location.use')}
            onPress={locateDevice}
          />
        )
      }
      style={styles.field}
      boxStyle={styles.box}
    />
  );
}

function RadiusChip({ unit, radius, onChange }) {
  const { t } = useTranslation('professionals');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const formatRadius = (count) =>
    count ? t(`distance.${unit.name}`, { count }) : t('search.anyDistance');
  return (
    <>
      <Chip
        label={formatRadius(radius)}
        aria-label={t('search.radiusLabel', { radius: formatRadius(radius) })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <OptionSheet
          title={t('search.radius')}
          options={[...unit.radii, null].map((value) => ({ value, label: formatRadius(value) }))}
          value={radius}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The distance filter appears once there is an origin to measure from. */
export function DirectoryFilters({ searchOrigin, unit, radius, onChangeRadius }) {
  const { place, position } = searchOrigin.origin;
  return (
    <Row gap="sm" wrap>
      <PlaceField searchOrigin={searchOrigin} />
      {Boolean(place || position) && (
        <RadiusChip unit={unit} radius={radius} onChange={onChangeRadius} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexGrow: 1, flexBasis: 190 },
  box: { paddingRight: 2, borderRadius: RADII.pill, backgroundColor: colors.surface },
  spinner: { width: MIN_TOUCH_SIZE },
  chip: { minHeight: 50 },
}));
