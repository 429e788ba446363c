import { type Bin, type Category, type MapTiles, type Position, prijedor } from '@recycling/contract';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/device/toast';
import { type Area, areaAround, areaCovering, filterBins, isOnePlace, nearestFirst, openingArea } from '@/rules/binMap';
import { createBinSearch } from '@/rules/binSearch';
import { binsQuery, cityQuery } from '@/services/city';

import { usePosition } from './usePosition';
import { type ApiQuery, useApiQuery } from './useApiQuery';

const maxAlternatives = 5;

/** No hub event reports a bin's status, so the list is polled while it is on screen. */
export function useBins(isWatched: boolean): ApiQuery<Bin[]> {
  const read = useApiQuery({ ...binsQuery, enabled: isWatched, refetchInterval: binsQuery.staleTime });
  return { ...read, data: read.data?.items };
}

/** The bins for a category, each reduced to that category, so that its marker shows only that icon. */
export const useMarkedBins = (bins: Bin[], category: Category | undefined): Bin[] =>
  useMemo(
    () => (category ? filterBins(bins, category).map((bin) => ({ ...bin, categories: [category] })) : bins),
    [bins, category],
  );

/** If the query matches only bins of other categories, `found` holds the nearest that fit, and `near` is the match. */
export function useBinSearch(
  bins: Bin[],
  category: Category | undefined,
  query: string,
  position: Position | null | undefined,
): { found: Bin[]; near?: Bin } {
  const ordered = useMemo(() => (position ? nearestFirst(bins, position) : bins), [bins, position]);
  const isSearching = query !== '';
  const search = useMemo(() => (isSearching ? createBinSearch(ordered) : undefined), [ordered, isSearching]);
  return useMemo(() => {
    const matches = search?.(query) ?? ordered;
    const found = filterBins(matches, category);
    const [near] = matches;
    if (found.length > 0 || !near) return { found };
    return { found: nearestFirst(filterBins(ordered, category), near).slice(0, maxAlternatives), near };
  }, [search, query, ordered, category]);
}

export interface MapState {
  centre: Position;
  /** For the web map. A phone's map has streets of its own. */
  tiles: MapTiles | null | undefined;
  position: Position | null | undefined;
  area: Area;
  /** Counts requests for an area, so that asking for the same one moves the map back to it. */
  move: number;
  chosen: Bin[];
  /** Opens the bins of a marker, or zooms in on them if they are spread out. */
  open: (bins: Bin[]) => void;
  goTo: (bin: Bin) => void;
  close: () => void;
  /** Closes the open bins, and shows the nearest of these others around them. */
  showInstead: (others: Bin[]) => void;
  locate: () => void;
}

export function useMapState(bins: Bin[], category: Category | undefined): MapState {
  const { t } = useTranslation();
  const { center: centre = prijedor, mapTiles: tiles } = useApiQuery(cityQuery).data ?? {};
  const { position, ask } = usePosition();
  const [view, setView] = useState<{ area?: Area; move: number }>({ move: 0 });
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  useEffect(() => void ask(false), [ask]);

  // Only the first position moves the map. Each later one differs a little, and would undo the user's panning.
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) setFirstPosition(position);
  const opening = useMemo(() => openingArea(bins, centre, firstPosition), [bins, centre, firstPosition]);
  const chosen = useMemo(() => bins.filter(({ id }) => chosenIds.has(id)), [bins, chosenIds]);

  // Kept stable, since a new `open` makes the phone's map cluster every bin again.
  const { show, ...actions } = useMemo(() => {
    const choose = (some: Bin[]): void => setChosenIds(new Set(some.map(({ id }) => id)));
    function show(area: Area, some: Bin[] = []): void {
      choose(some);
      setView(({ move }) => ({ area, move: move + 1 }));
    }
    return {
      show,
      open: (some: Bin[]): void => (isOnePlace(some) ? choose(some) : show(areaCovering(some))),
      goTo: (bin: Bin): void => show(areaAround(bin), [bin]),
      close: (): void => choose([]),
    };
  }, []);

  async function locate(): Promise<void> {
    const found = await ask(true);
    show(openingArea(filterBins(bins, category), centre, found));
    if (!found) showToast(t('map.noLocation'), 'warning');
  }
  const showInstead = (others: Bin[]): void => show(openingArea(others, centre, chosen[0]));

  return {
    centre,
    tiles,
    position,
    area: view.area ?? opening,
    move: view.move,
    chosen,
    locate,
    showInstead,
    ...actions,
  };
}
