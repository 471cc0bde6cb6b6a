import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { formatTimeZoneCity } from '../../utils/dateTime';
import { describeTimeZone, listTimeZoneOptions, searchTimeZones } from './timeZoneOptions';

interface TimeZoneListProps {
  selectedTimeZone: string;
  onSelect(timeZone: string): void;
}

export function TimeZoneList({ selectedTimeZone, onSelect }: TimeZoneListProps) {
  const [query, setQuery] = useState('');
  const [options] = useState(() => listTimeZoneOptions(selectedTimeZone));

  return (
    <>
      <SearchField
        placeholder="Search for a city or country"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={searchTimeZones(options, query)}
        keyExtractor={(name) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: name }) => (
          <ListRow
            title={formatTimeZoneCity(name)}
            subtitle={describeTimeZone(name)}
            trailing={name === selectedTimeZone ? <Icon name="check" color="accent" /> : null}
            onPress={() => onSelect(name)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No place by that name"
            message="Try your country, or a large city with the same time as yours."
          />
        }
      />
    </>
  );
}
