import { useIsFocused } from '@react-navigation/native';
import type { Bin, Category } from '@recycling/contract';
import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FreshnessNotice } from '@/components/FreshnessNotice';
import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { BinList } from '@/components/bins/BinList';
import { BinMap } from '@/components/bins/BinMap';
import { CategoryFilter } from '@/components/bins/CategoryFilter';
import { ChosenBins } from '@/components/bins/ChosenBins';
import { MapLegend } from '@/components/bins/MapLegend';
import { Notice } from '@/components/Notice';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { cardSurface, pageColumn, space } from '@/constants/theme';
import { canDrawMap } from '@/device/maps';
import { type MapState, useBins, useBinSearch, useMapState, useMarkedBins } from '@/hooks/useBins';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import type { TabProps } from '@/navigation/routes';
import { filterBins } from '@/rules/binMap';
import { showDirections } from '@/services/sharing';

interface PaneProps {
  bins: Bin[];
  map: MapState;
  filter: ReactNode;
  notice: ReactNode;
}

function MapPane({ bins, map, filter, notice }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = map.chosen.length > 0;
  // With large text these would push the map off the screen, so there they follow it.
  const isMapFirst = useScreenHeight() === 'tight';
  const words = (
    <>
      {!isOpen && filter}
      {notice}
      {!isOpen && map.position === null && <Notice tone="info" icon="location" text={t('map.noLocation')} />}
    </>
  );
  return (
    <>
      <ScrollView contentContainerStyle={styles.pane} style={styles.fill}>
        {!isMapFirst && words}
        <View style={[styles.map, !isOpen && styles.roomy]}>
          <BinMap bins={bins} {...map} />
        </View>
        {isMapFirst && words}
        {!isOpen && (
          <View style={styles.spaced}>
            <MapLegend />
          </View>
        )}
      </ScrollView>
      {isOpen && <ChosenBins bins={map.chosen} from={map.position} onDirections={showDirections} onClose={map.close} />}
    </>
  );
}

interface FinderProps {
  bins: Bin[];
  read: ApiQuery<Bin[]>;
  /** A bin that another screen asks to show. Each request is a new object. */
  request: { binId: string } | undefined;
}

function BinFinder({ bins, read, request }: FinderProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>();
  const map = useMapState(bins, category);
  const [typed, setTyped] = useState('');
  const [wantsList, setWantsList] = useState(false);
  const query = useDeferredValue(typed.trim());
  const marked = useMarkedBins(bins, category);
  const { found, near } = useBinSearch(bins, category, query, map.position);
  const hasMap = canDrawMap();
  const isList = !hasMap || wantsList || query !== '';
  const height = useScreenHeight();
  const hasSearch = isList || map.chosen.length === 0 || height === 'tall';

  const { goTo } = map;
  const showMap = useCallback(
    (bin?: Bin) => {
      Keyboard.dismiss();
      setTyped('');
      setWantsList(false);
      if (bin) goTo(bin);
    },
    [goTo],
  );

  const [lastRequest, setLastRequest] = useState<FinderProps['request']>();
  if (request !== lastRequest) {
    setLastRequest(request);
    const bin = bins.find(({ id }) => id === request?.binId);
    if (bin) {
      setCategory(undefined);
      setTyped(hasMap ? '' : `${bin.name} ${bin.address}`);
      setWantsList(false);
      goTo(bin);
    }
  }

  function chooseCategory(next: Category | undefined): void {
    setCategory(next);
    if (filterBins(map.chosen, next).length < map.chosen.length) map.showInstead(filterBins(bins, next));
  }

  const notice = <FreshnessNotice reads={[read]} />;
  const filter = <CategoryFilter value={category} onChange={chooseCategory} />;
  const toOtherView = isList
    ? ({ icon: 'map-outline', label: t('map.asMap'), onPress: () => showMap() } as const)
    : ({ icon: 'list', label: t('map.asList'), onPress: () => setWantsList(true) } as const);
  const otherView = height === 'tight' ? <IconButton {...toOtherView} /> : <Button look="link" {...toOtherView} />;
  return (
    <ScreenFrame title={t('map.title')} aside={hasMap && otherView}>
      {hasSearch && (
        <View style={[styles.search, styles.spaced]}>
          <SearchField
            label={t('map.search')}
            placeholder={t('map.searchExample')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      )}
      {isList ? (
        <BinList
          key={query}
          bins={found}
          from={near ?? map.position}
          onDirections={showDirections}
          onShow={hasMap ? showMap : undefined}
          refreshControl={<PullToRefresh reads={[read]} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {filter}
              {notice}
              {near && category && found.length > 0 && (
                <Notice
                  tone="info"
                  text={t('map.nearestInstead', {
                    object: t(`categories.${category}.object`),
                    place: near.address || near.name,
                  })}
                />
              )}
            </View>
          }
          ListEmptyComponent={<EmptyState icon="search" title={t('map.noMatch')} hint={t('map.noMatchHint')} />}
        />
      ) : (
        <MapPane bins={marked} map={map} filter={filter} notice={notice} />
      )}
    </ScreenFrame>
  );
}

export function BinMapScreen({ route }: TabProps<'BinMap'>): ReactElement {
  const { t } = useTranslation();
  const read = useBins(useIsFocused());
  if (read.data?.length) return <BinFinder bins={read.data} read={read} request={route.params} />;
  return (
    <Screen title={t('map.title')} reads={[read]}>
      <QueryBoundary read={read}>
        {() => <EmptyState icon="map-outline" title={t('map.noBins')} hint={t('map.noBinsHint')} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: pageColumn,
  spaced: { paddingBottom: space.small },
  listHeader: { gap: space.small, paddingBottom: space.tiny },
  pane: { ...pageColumn, flexGrow: 1, gap: space.small },
  map: { ...cardSurface, flexGrow: 1, minHeight: 100, overflow: 'hidden' },
  roomy: { minHeight: 240 },
});
