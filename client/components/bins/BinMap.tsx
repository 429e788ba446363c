import type { Bin, Position } from '@recycling/contract';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import { type default as MapView, type LatLng, Marker } from 'react-native-maps';
import type Supercluster from 'supercluster';

import type { MapState } from '@/hooks/useBins';

import { BinMarker, describeMarker, markerSize } from './BinMarker';
import { MapButtons } from './MapButtons';

export interface BinMapProps extends MapState {
  bins: Bin[];
}

interface PinProps {
  /** The clustering library knows a marker by this prop. */
  coordinate: LatLng;
  bins: Bin[];
  onOpen: (bins: Bin[]) => void;
}

const toCoordinate = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
const middle = { x: 0.5, y: 0.5 };
const drawingMs = 600;

function Pin({ coordinate, bins, onOpen }: PinProps): ReactElement {
  // Android redraws a marker with `tracksViewChanges` on every frame, so that is on only briefly after it changes.
  const look = describeMarker(bins);
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), drawingMs);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      coordinate={coordinate}
      anchor={middle}
      accessibilityLabel={look}
      tracksViewChanges={drawnLook !== look}
      onPress={() => onOpen(bins)}
    >
      <BinMarker bins={bins} />
    </Marker>
  );
}

export function BinMap({ bins, area, move, chosen, position, open, locate }: BinMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const clusters = useRef<Supercluster<PinProps>>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat, lon, latSpan, lonSpan } = area;
  const region = useMemo(
    () => ({ ...toCoordinate({ lat, lon }), latitudeDelta: latSpan, longitudeDelta: lonSpan }),
    [lat, lon, latSpan, lonSpan],
  );
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(region);
  }, [region, move, isReady]);

  const pins = useMemo(
    () => bins.map((bin) => <Pin key={bin.id} coordinate={toCoordinate(bin)} bins={[bin]} onOpen={open} />),
    [bins, open],
  );

  function renderCluster({ id, geometry }: { id: number; geometry: { coordinates: [number, number] } }): ReactElement {
    const held = clusters.current?.getLeaves(id, Infinity).flatMap(({ properties }) => properties.bins) ?? [];
    const [longitude, latitude] = geometry.coordinates;
    return <Pin key={`cluster-${id}`} coordinate={{ latitude, longitude }} bins={held} onOpen={open} />;
  }

  // The opened bins' card takes room from the map, and could push their marker out of it.
  const [first] = chosen;
  const keepChosenInSight = (): void => first && map.current?.animateCamera({ center: toCoordinate(first) });

  return (
    <>
      <ClusteredMap
        testID="bin-map"
        mapRef={(view) => (map.current = view as MapView | null)}
        superClusterRef={clusters}
        initialRegion={region}
        onMapReady={() => setIsReady(true)}
        onLayout={keepChosenInSight}
        radius={markerSize}
        renderCluster={renderCluster}
        spiralEnabled={false}
        animationEnabled={false}
        showsUserLocation={Boolean(position)}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        userInterfaceStyle="light"
        style={StyleSheet.absoluteFill}
      >
        {pins}
      </ClusteredMap>
      {!first && <MapButtons onLocate={locate} />}
    </>
  );
}
