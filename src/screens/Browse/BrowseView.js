import { useState } from 'react';
import { useSelector } from 'react-redux';

import { AlertSheet } from '../../components/search/AlertSheet';
import { Column } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocalValue } from '../../hooks/useLocalValue';
import {
  BROWSE_CRITERIA_KEY,
  selectBrowseCriteria,
  selectBrowseQuery,
} from '../../redux/searchSelectors';
import { FilterBar } from './FilterBar';
import { ListingList } from './ListingList';

export function BrowseView() {
  const criteria = useSelector(selectBrowseCriteria);
  const [, setCriteria] = useLocalValue(BROWSE_CRITERIA_KEY);
  const query = useDebouncedValue(useSelector(selectBrowseQuery));
  const [isAlertSheetOpen, setIsAlertSheetOpen] = useState(false);

  return (
    <Column fill gap="none">
      <FilterBar criteria={criteria} onChange={setCriteria} />
      {/* The key returns the list to its top for each new search. */}
      <ListingList
        key={JSON.stringify(query)}
        query={query}
        onClearFilters={() => setCriteria(null)}
        onCreateAlert={() => setIsAlertSheetOpen(true)}
      />
      {isAlertSheetOpen && (
        <AlertSheet alert={criteria} onClose={() => setIsAlertSheetOpen(false)} />
      )}
    </Column>
  );
}
