import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryContent } from '@/components/directory/DirectoryContent';
import { DirectoryMap } from '@/components/directory/DirectoryMap';
import { MapOverlay } from '@/components/directory/MapOverlay';
import { ModeChips } from '@/components/directory/ModeChips';
import { SearchBar } from '@/components/directory/SearchBar';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useDirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { SearchSort } from '@/services/generated';

export default function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { search, typedText, setTypedText, submitText } = useDirectorySearch();
  const [sort, setSort] = useState<SearchSort>('rating');
  const [isMapShown, setIsMapShown] = useState(false);
  const showMap = useCallback(() => setIsMapShown(true), []);
  const showList = useCallback(() => setIsMapShown(false), []);
  const goBack = isMapShown ? showList : search.leaveSearch;
  useHardwareBack(goBack);

  const searchBar = (
    <SearchBar
      text={typedText}
      mode={search.criteria.mode}
      isFloating={isMapShown}
      onChangeText={setTypedText}
      onSubmit={submitText}
      onBack={goBack}
    />
  );

  if (isMapShown) {
    return (
      <>
        <MapOverlay search={search}>{searchBar}</MapOverlay>
        <DirectoryMap search={search} sort={sort} onShowList={showList} />
      </>
    );
  }
  return (
    <>
      <TabHeader
        title={goBack ? undefined : t('directory.title')}
        action={
          <IconButton
            icon="map-outline"
            variant="header"
            label={t('map.views.map')}
            onPress={showMap}
          />
        }
      >
        {searchBar}
        <ModeChips search={search} />
      </TabHeader>
      <DirectoryContent search={search} sort={sort} onChangeSort={setSort} onShowMap={showMap} />
    </>
  );
}
