import { isInJapanBounds, type Point } from '@food-rescue/core/rules/distance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import CentrePin from './CentrePin';
import MapFrame from './MapFrame';
import { useSpotFraming } from './use-spot-framing';

interface Props {
  start: Point;
  onPlaced: (point: Point) => void;
  onClose: () => void;
}

/** The map slides under a fixed pin, which a thumb then never hides. */
export default function MovePinSheet({ start, onPlaced, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const framing = useSpotFraming(start);
  const [{ lat, lng }, setCentre] = useState(start);
  const inJapan = isInJapanBounds({ lat, lng });
  return (
    <Sheet
      visible
      title={t('geo.pin.move')}
      onClose={onClose}
      footer={
        <Button
          label={t('geo.pin.confirm')}
          disabled={!inJapan}
          onPress={() => onPlaced({ lat, lng })}
        />
      }
    >
      <Text>{t(inJapan ? 'geo.pin.howToMove' : 'common.problems.outside_japan')}</Text>
      <MapFrame
        className="h-80 rounded-control"
        label={t('geo.pin.move')}
        framing={framing}
        onRest={setCentre}
      >
        <CentrePin />
      </MapFrame>
    </Sheet>
  );
}
