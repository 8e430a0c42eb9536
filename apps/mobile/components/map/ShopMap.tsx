import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toLngLat } from '@/lib/map/features';
import { ZOOMS } from '@/lib/map/overlays';
import CentrePin from './CentrePin';
import MapFrame from './MapFrame';

interface Props {
  lat: number;
  lng: number;
  name: string;
}

export default function ShopMap({ lat, lng, name }: Props): ReactElement {
  const { t } = useTranslation();
  const framing = useMemo(
    () => ({ center: toLngLat({ lat, lng }), zoom: ZOOMS.street }),
    [lat, lng],
  );
  return (
    <MapFrame
      still
      className="h-[180px] rounded-control"
      label={t('geo.map.ofShop', { name })}
      framing={framing}
    >
      <CentrePin />
    </MapFrame>
  );
}
