import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/shared/IconButton';
import Loading from '@/components/shared/Loading';
import Notice from '@/components/shared/Notice';
import { baseStyle } from '@/lib/map/base-style';
import type { CanvasHandle, CanvasProps } from '@/lib/map/canvas';
import { useGeoPack } from '@/lib/queries/places';
import { mapColors } from '@/theme/map-colors';
import MapCanvas from './MapCanvas';
import MapCredit from './MapCredit';

interface Props extends Omit<CanvasProps, 'mapStyle' | 'onFailure' | 'ref'> {
  /** Its size and corners. */
  className: string;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** A map with its buttons, its credit, and its loading and failed states. It follows `framing`. */
export default function MapFrame({ className, children, ...canvasProps }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const pack = useGeoPack();
  const canvas = useRef<CanvasHandle>(null);
  const [failed, setFailed] = useState(false);
  const { framing, still } = canvasProps;
  const mapStyle = useMemo(
    () => pack.data && baseStyle(pack.data, i18n.language),
    [pack.data, i18n.language],
  );
  const framed = useRef(framing);
  useEffect(() => {
    if (framed.current !== framing) canvas.current?.frame(framing);
    framed.current = framing;
  }, [framing]);

  function retry(): void {
    setFailed(false);
    void pack.refetch();
  }

  function content(): ReactNode {
    if (failed || (pack.isError && !pack.isFetching)) {
      return (
        <View className="flex-1 justify-center p-4">
          <Notice
            icon="map"
            message={t('geo.map.failed')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      );
    }
    if (!pack.data || !mapStyle) return <Loading />;
    return (
      <>
        <View className="flex-1" style={{ pointerEvents: still ? 'none' : 'auto' }}>
          <MapCanvas
            ref={canvas}
            mapStyle={mapStyle}
            onFailure={() => setFailed(true)}
            {...canvasProps}
          />
        </View>
        <MapCredit credits={pack.data.credits} />
        {!still && (
          <View className="absolute right-3 top-3 gap-2">
            <IconButton
              variant="raised"
              icon="add"
              label={t('geo.map.zoomIn')}
              onPress={() => canvas.current?.zoomBy(1)}
            />
            <IconButton
              variant="raised"
              icon="remove"
              label={t('geo.map.zoomOut')}
              onPress={() => canvas.current?.zoomBy(-1)}
            />
            <IconButton
              variant="raised"
              icon="center-focus-strong"
              label={t('geo.map.recentre')}
              onPress={() => canvas.current?.frame(framing)}
            />
          </View>
        )}
        {children}
      </>
    );
  }

  return (
    <View className={`overflow-hidden ${className}`} style={{ backgroundColor: mapColors.land }}>
      {content()}
    </View>
  );
}
