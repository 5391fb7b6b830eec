import { memo, type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ClusteredMap } from '@/components/map/ClusteredMap';
import { MapPin } from '@/components/map/MapPin';
import { CATEGORY_STYLES } from '@/components/organizations/categoryStyles';
import type { MapCamera } from '@/device/map';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useMapPins } from '@/hooks/directory/useMapPins';
import { useSearchResults } from '@/hooks/directory/useSearchResults';
import { useNow } from '@/hooks/useNow';
import type { SearchCriteria } from '@/services/directory';
import type { Pin, SearchSort } from '@/services/generated';
import { resolveOpenState } from '@/utils/openStatus';
import { createRegion, type Region, REGION_WIDTHS } from '@/utils/region';

import { MapStatus } from '../MapStatus';
import { PreviewCard } from '../PreviewCard';

const NO_PINS: Pin[] = [];

interface Props {
  search: DirectorySearch;
  sort: SearchSort;
  onShowList: () => void;
}

export const DirectoryMap = memo(function DirectoryMap({
  search,
  sort,
  onShowList,
}: Props): ReactNode {
  const now = useNow();
  const camera = useRef<MapCamera>(null);
  const [region, setRegion] = useState<Region>();
  const [selection, setSelection] = useState<{ pin: Pin; criteria: SearchCriteria }>();
  const results = useSearchResults(search.criteria, sort);
  const pinQuery = useMapPins(search.criteria, region);
  // The list's rows stand in while the pins load, and offline.
  const pins = pinQuery.data?.items ?? results.data ?? NO_PINS;
  const selectedId = selection?.pin.id;
  // A pin stays selected when the server merges it into a cluster, until the search changes.
  const selectedPin =
    pins.find(({ id }) => id === selectedId) ??
    (selection?.criteria === search.criteria ? selection.pin : undefined);

  const isClosed = (pin: Pin): boolean => resolveOpenState(pin.openStatus, now) === 'closed';

  function selectPin(pin: Pin | undefined): void {
    Keyboard.dismiss();
    setSelection(pin && { pin, criteria: search.criteria });
    if (pin) search.recordSearch();
  }

  function revealPin(pin: Pin): void {
    camera.current?.moveTo(createRegion(pin, REGION_WIDTHS.district));
    selectPin(pin);
  }

  return (
    <ClusteredMap
      ref={camera}
      items={pins}
      serverClusters={pinQuery.data?.clusters}
      isTruncated={pinQuery.data?.truncated}
      getLabel={(pin) => pin.name}
      renderPin={(pin, isSelected) => (
        <MapPin {...CATEGORY_STYLES[pin.icon]} isSelected={isSelected} isClosed={isClosed(pin)} />
      )}
      selectedItem={selectedPin}
      onSelect={selectPin}
      onRegionChange={setRegion}
      onShowList={onShowList}
      footer={
        selectedPin ? (
          <PreviewCard
            pin={selectedPin}
            summary={results.data?.find(({ id }) => id === selectedId)}
          />
        ) : (
          <MapStatus pinQuery={pinQuery} results={results} region={region} onReveal={revealPin} />
        )
      }
    />
  );
});
