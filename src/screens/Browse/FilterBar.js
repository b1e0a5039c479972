import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AreaSheet } from '../../components/search/AreaSheet';
import { listMinBedsOptions, listTypeOptions } from '../../components/search/filterOptions';
import { Chip, OptionSheet } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import {
  changeArea,
  describeMinBeds,
  describePriceRange,
  describeType,
  getShortAreaName,
  hasFilters,
} from '../../lib/search';
import { PriceSheet } from './PriceSheet';

/** `onChange` receives the new criteria, or null to clear every filter. */
export function FilterBar({ criteria, onChange }) {
  const { t } = useTranslation('browse');
  const formatAmount = useMoneyFormat();
  const [openFilter, setOpenFilter] = useState(null);
  const valueLabels = {
    area: criteria.area && getShortAreaName(criteria.area),
    price: describePriceRange(criteria, { t, formatAmount }),
    beds: describeMinBeds(criteria.minBeds, t),
    type: describeType(criteria.type, t),
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        {Object.entries(valueLabels).map(([filter, valueLabel]) => (
          <Chip
            key={filter}
            aria-label={t('filterLabel', {
              filter: t(`${filter}.title`),
              value: valueLabel ?? t('any'),
            })}
            label={valueLabel ?? t(`${filter}.pill`)}
            isSelected={Boolean(valueLabel)}
            trailingIcon="chevron-down"
            numberOfLines={1}
            onPress={() => setOpenFilter(filter)}
            style={[styles.pill, filter === 'area' && styles.areaPill]}
          />
        ))}
        {hasFilters(criteria) && (
          <Chip
            icon="close"
            label={t('clearFilters')}
            onPress={() => onChange(null)}
            style={styles.pill}
          />
        )}
      </ScrollView>
      {openFilter && (
        <FilterSheet
          filter={openFilter}
          criteria={criteria}
          onChange={onChange}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}

function FilterSheet({ filter, criteria, onChange, onClose }) {
  const { t } = useTranslation('browse');
  if (filter === 'area') {
    return (
      <AreaSheet
        isClearable={criteria.area !== null}
        onChange={(area) => onChange(changeArea(criteria, area))}
        onClose={onClose}
      />
    );
  }
  if (filter === 'price') {
    return <PriceSheet criteria={criteria} onChange={onChange} onClose={onClose} />;
  }
  const [field, listOptions] =
    filter === 'beds' ? ['minBeds', listMinBedsOptions] : ['type', listTypeOptions];
  return (
    <OptionSheet
      title={t(`${filter}.title`)}
      options={listOptions(t)}
      value={criteria[field]}
      onChange={(value) => onChange({ ...criteria, [field]: value })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  pill: { flexGrow: 1, paddingHorizontal: 10 },
  // A long name would otherwise push every other filter off the screen.
  areaPill: { maxWidth: 220 },
});
