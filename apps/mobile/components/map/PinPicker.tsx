import type { Point } from '@food-rescue/core/rules/distance';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Notice from '@/components/shared/Notice';
import Text from '@/components/shared/Text';
import { isWorthRetrying } from '@/lib/api/errors';
import { useOrigin } from '@/stores/filters';
import MovePinSheet from './MovePinSheet';
import ShopMap from './ShopMap';
import { useAddressPin } from './use-address-pin';

interface Props {
  address: string;
  pin: Point | null;
  /** Null while a changed address has no position, so that the old one is never saved with it. */
  onChange: (pin: Point | null) => void;
}

export default function PinPicker({ address, pin, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const typed = address.trim();
  const { point, isPlaced, isLooking, lookup, place } = useAddressPin(typed, pin);
  const origin = useOrigin();
  const [moving, setMoving] = useState(false);
  // The map stays while the address is being edited, so the form does not jump.
  const [lastPoint, setLastPoint] = useState(point);
  if (point && point !== lastPoint) setLastPoint(point);
  const shown = point ?? (isLooking ? lastPoint : null);

  useEffect(() => {
    if (point?.lat === pin?.lat && point?.lng === pin?.lng) return;
    onChange(point && { lat: point.lat, lng: point.lng });
  }, [point, pin, onChange]);

  function verdict(): ReactElement {
    if (!typed) return <Text variant="caption">{t('geo.pin.needsAddress')}</Text>;
    if (isPlaced) return <Notice tone="leaf" icon="check-circle" message={t('geo.pin.placed')} />;
    if (isLooking) return <Notice tone="neutral" icon="search" message={t('geo.pin.looking')} />;
    if (!lookup.data) {
      const retry = isWorthRetrying(lookup.error) ? () => void lookup.refetch() : undefined;
      return <ErrorNotice error={lookup.error} onRetry={retry} />;
    }
    const { precision, matched } = lookup.data;
    return (
      <Notice
        tone={precision === 'block' ? 'leaf' : 'crust'}
        icon="place"
        message={t(`geo.pin.${precision}`, { matched })}
      />
    );
  }

  const start = point ?? lastPoint ?? origin;
  return (
    <View className="gap-3">
      {shown && <ShopMap lat={shown.lat} lng={shown.lng} name={typed} />}
      {verdict()}
      {typed && start ? (
        <Button
          variant="secondary"
          size="small"
          icon="edit-location-alt"
          label={t(shown ? 'geo.pin.move' : 'geo.pin.placeByHand')}
          onPress={() => setMoving(true)}
        />
      ) : null}
      {moving && start && (
        <MovePinSheet
          start={start}
          onClose={() => setMoving(false)}
          onPlaced={(placed) => {
            place(placed);
            setMoving(false);
          }}
        />
      )}
    </View>
  );
}
