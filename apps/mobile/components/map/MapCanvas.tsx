import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type GeoJSONSourceRef,
  type LayerProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { answerTap, MOVE_MS, type CanvasProps, type Framing } from '@/lib/map/canvas';
import { NO_FEATURES } from '@/lib/map/features';
import {
  CLUSTERING,
  PRICE_PILL,
  SHOP_LAYERS,
  SURROUNDINGS_LAYERS,
  ZOOMS,
} from '@/lib/map/overlays';

const IMAGES = { [PRICE_PILL]: { source: require('../../assets/price-pill.png'), sdf: true } };

export default function MapCanvas({
  label,
  mapStyle,
  framing,
  still = false,
  surroundings = NO_FEATURES,
  shops = NO_FEATURES,
  onShops,
  onRest,
  onFailure,
  ref,
}: CanvasProps): ReactElement {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const clusters = useRef<GeoJSONSourceRef>(null);
  const duration = useReducedMotion() ? 0 : MOVE_MS;

  function frame(next: Framing): void {
    void camera.current?.setStop({ ...next, duration, easing: 'ease' });
  }
  useImperativeHandle(ref, () => ({
    frame,
    zoomBy: (steps) =>
      void map.current
        ?.getZoom()
        .then((zoom) => camera.current?.zoomTo(zoom + steps, { duration })),
  }));

  return (
    <Map
      ref={map}
      accessibilityLabel={label}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and fades.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={!still}
      touchZoom={!still}
      doubleTapZoom={!still}
      doubleTapHoldZoom={!still}
      onPress={() => onShops?.([])}
      onRegionDidChange={({ nativeEvent: { center } }) =>
        onRest?.({ lat: center[1], lng: center[0] })
      }
      onDidFailLoadingMap={onFailure}
    >
      <Camera ref={camera} initialViewState={framing} minZoom={ZOOMS.least} maxZoom={ZOOMS.most} />
      <Images images={IMAGES} />
      <GeoJSONSource id="surroundings" data={surroundings}>
        {SURROUNDINGS_LAYERS.map((layer) => (
          <Layer key={layer.id} {...(layer as LayerProps)} />
        ))}
      </GeoJSONSource>
      <GeoJSONSource
        id="shops"
        ref={clusters}
        data={shops}
        {...CLUSTERING}
        onPress={(event) => {
          event.stopPropagation();
          if (!clusters.current) return;
          void answerTap(event.nativeEvent.features[0], clusters.current, { frame, onShops });
        }}
      >
        {SHOP_LAYERS.map((layer) => (
          <Layer key={layer.id} {...(layer as LayerProps)} />
        ))}
      </GeoJSONSource>
    </Map>
  );
}
