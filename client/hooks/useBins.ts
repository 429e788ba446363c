import { type Bin, type Category, type MapTiles, type Position, prijedor } from '@recycling/contract';
import { useEffect, useMemo, useState } from 'react';

import { type Area, areaAround, areaOf, isOnePlace, nearestFirst, openingArea } from '@/rules/binMap';
import { createBinSearch } from '@/rules/binSearch';
import { binsQuery, cityQuery } from '@/services/city';

import { usePosition } from './usePosition';
import { type ApiQuery, useApiQuery } from './useApiQuery';

/** A bin's status changes with no hub event, so the list is fetched again while it is watched. */
export function useBins(isWatched: boolean): ApiQuery<Bin[]> {
  const read = useApiQuery({ ...binsQuery, enabled: isWatched, refetchInterval: binsQuery.staleTime });
  return { ...read, data: read.data?.items };
}

/** The bins for a category, and the same as their markers show them: with that category alone, and so with its sign. */
export function useBinsFor(bins: Bin[], category: Category | undefined): { listed: Bin[]; marked: Bin[] } {
  return useMemo(() => {
    if (!category) return { listed: bins, marked: bins };
    const listed = bins.filter((bin) => bin.categories.includes(category));
    return { listed, marked: listed.map((bin) => ({ ...bin, categories: [category] })) };
  }, [bins, category]);
}

export function useBinSearch(bins: Bin[], query: string, position: Position | null | undefined): Bin[] {
  const ordered = useMemo(() => (position ? nearestFirst(bins, position) : bins), [bins, position]);
  const isSearching = query !== '';
  const search = useMemo(() => (isSearching ? createBinSearch(ordered) : undefined), [ordered, isSearching]);
  return useMemo(() => search?.(query) ?? ordered, [search, query, ordered]);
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
  locate: () => void;
}

export function useMapState(bins: Bin[]): MapState {
  const { center: centre = prijedor, mapTiles: tiles } = useApiQuery(cityQuery).data ?? {};
  const { position, ask } = usePosition();
  const [view, setView] = useState<{ area?: Area; move: number }>({ move: 0 });
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  useEffect(() => void ask(false), [ask]);

  // Kept stable, since a new `open` makes the phone's map cluster every bin again.
  const actions = useMemo(() => {
    const show = (area?: Area): void => setView(({ move }) => ({ area, move: move + 1 }));
    const choose = (some: Bin[]): void => setChosenIds(new Set(some.map(({ id }) => id)));
    return {
      open(some: Bin[]): void {
        if (isOnePlace(some)) return choose(some);
        choose([]);
        show(areaOf(some));
      },
      goTo(bin: Bin): void {
        choose([bin]);
        show(areaAround(bin));
      },
      close: (): void => choose([]),
      locate(): void {
        show();
        ask(true);
      },
    };
  }, [ask]);

  const opening = useMemo(() => openingArea(bins, centre, position), [bins, centre, position]);
  const chosen = useMemo(() => bins.filter(({ id }) => chosenIds.has(id)), [bins, chosenIds]);
  return { centre, tiles, position, area: view.area ?? opening, move: view.move, chosen, ...actions };
}
