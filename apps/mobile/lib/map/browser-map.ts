// The only module that imports maplibre-gl. It is fetched when a map is first opened.
import { addProtocol, Map, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { apiAddress } from '@/lib/api/address';
import { answerTap, MOVE_MS, type CanvasHandle, type CanvasProps, type Framing } from './canvas';
import { NO_FEATURES } from './features';
import { CLUSTERING, PRICE_PILL, SHOP_LAYERS, SURROUNDINGS_LAYERS, ZOOMS } from './overlays';

setWorkerUrl(apiAddress('/vendor/maplibre-gl-worker.mjs'));
addProtocol('pmtiles', new Protocol().tile);
document.head.append(
  Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: '/vendor/maplibre-gl.css',
  }),
);

const pill = require('../../assets/price-pill.png') as { uri: string };
// Pins are smaller than a thumb, so a tap this near one counts.
const TAP_SLACK = 9;

export interface BrowserMap extends CanvasHandle {
  /** Draws the latest props' shops and surroundings. */
  refresh: () => void;
  remove: () => void;
}

export function openMap(container: HTMLElement, latest: () => CanvasProps): BrowserMap {
  const { label, mapStyle, framing, still, shops } = latest();
  const map = new Map({
    container,
    style: {
      ...mapStyle,
      sources: {
        ...mapStyle.sources,
        surroundings: { type: 'geojson', data: NO_FEATURES },
        shops: { type: 'geojson', data: NO_FEATURES, ...CLUSTERING },
      },
      layers: [...mapStyle.layers, ...SURROUNDINGS_LAYERS, ...SHOP_LAYERS],
    },
    ...('bounds' in framing
      ? { bounds: framing.bounds, fitBoundsOptions: { padding: framing.padding } }
      : framing),
    minZoom: ZOOMS.least,
    maxZoom: ZOOMS.most,
    maxPitch: 0,
    interactive: !still,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const source = (id: string): GeoJSONSource | undefined => map.getSource<GeoJSONSource>(id);

  function frame(next: Framing): void {
    if ('bounds' in next) map.fitBounds(next.bounds, { padding: next.padding, duration: MOVE_MS });
    else map.easeTo({ ...next, duration: MOVE_MS });
  }

  function refresh(): void {
    map.getCanvas().setAttribute('aria-label', latest().label);
    void source('surroundings')?.setData(latest().surroundings ?? NO_FEATURES);
    void source('shops')?.setData(latest().shops ?? NO_FEATURES);
  }

  if (shops) {
    map.setMissingStyleImageResolver(async () => {
      const { data } = await map.loadImage(pill.uri);
      if (!map.hasImage(PRICE_PILL)) map.addImage(PRICE_PILL, data, { sdf: true });
    });
  }
  map.on('style.load', refresh);
  map.on('moveend', () => latest().onRest?.(map.getCenter()));
  map.on('click', ({ point: { x, y } }) => {
    const clusters = source('shops');
    if (!clusters) return;
    const layers = SHOP_LAYERS.map(({ id }) => id);
    const within = (slack: number): ReturnType<Map['queryRenderedFeatures']> =>
      map.queryRenderedFeatures(
        [
          [x - slack, y - slack],
          [x + slack, y + slack],
        ],
        { layers },
      );
    const feature = within(0)[0] ?? within(TAP_SLACK)[0];
    void answerTap(feature, clusters, { frame, onShops: latest().onShops });
  });

  return {
    frame,
    refresh,
    zoomBy: (steps) => map.zoomTo(map.getZoom() + steps, { duration: MOVE_MS }),
    remove: () => map.remove(),
  };
}
