import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CentrePin from './CentrePin';
import MapFrame from './MapFrame';
import { useSpotFraming } from './use-spot-framing';

interface Props {
  lat: number;
  lng: number;
  name: string;
}

export default function ShopMap({ lat, lng, name }: Props): ReactElement {
  const { t } = useTranslation();
  const framing = useSpotFraming({ lat, lng });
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
