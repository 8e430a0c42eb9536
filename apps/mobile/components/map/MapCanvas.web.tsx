import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { BrowserMap } from '@/lib/map/browser-map';
import type { CanvasProps } from '@/lib/map/canvas';

export default function MapCanvas({ ref, ...props }: CanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(undefined);
  const latest = useRef(props);
  const { mapStyle, label, shops, surroundings } = props;
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let wanted = true;
    import('@/lib/map/browser-map')
      .then(({ openMap }) => {
        if (wanted && container.current)
          map.current = openMap(container.current, () => latest.current);
      })
      // The script could not be fetched, or the browser has no WebGL.
      .catch(() => latest.current.onFailure());
    return () => {
      wanted = false;
      map.current?.remove();
      map.current = undefined;
    };
  }, [mapStyle]);

  useEffect(() => map.current?.refresh(), [label, shops, surroundings]);
  useImperativeHandle(ref, () => ({
    frame: (framing) => map.current?.frame(framing),
    zoomBy: (steps) => map.current?.zoomBy(steps),
  }));

  return <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />;
}
