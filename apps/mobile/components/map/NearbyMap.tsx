import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorNotice from '@/components/shared/ErrorNotice';
import IconButton from '@/components/shared/IconButton';
import Notice from '@/components/shared/Notice';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { boundsAround, shopFeatures, surroundingsOf } from '@/lib/map/features';
import { useIsOnline } from '@/lib/queries/online';
import { useShopPins } from '@/lib/queries/places';
import { useOrigin, useWhereabouts } from '@/stores/filters';
import MapFrame from './MapFrame';
import PinPreview from './PinPreview';

/** Room for Home's list and map switch. */
const SWITCH_ROOM = 52;
const MARGIN = 12;

export default function NearbyMap(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useOrigin();
  const radius = useWhereabouts((state) => state.radius);
  const pins = useShopPins();
  const online = useIsOnline();
  const clearance = useBottomClearance();
  const [tapped, setTapped] = useState({ shopIds: [] as string[], at: 0 });

  const stack = pins.data?.filter(({ shopId }) => tapped.shopIds.includes(shopId)) ?? [];
  const at = tapped.at % (stack.length || 1);
  const chosen = stack[at];
  const chosenId = chosen?.shopId;
  const shops = useMemo(() => shopFeatures(pins.data ?? [], chosenId), [pins.data, chosenId]);
  const { lat, lng } = origin ?? {};
  const view = useMemo(() => {
    if (lat === undefined || lng === undefined) return undefined;
    // Even, so that zooming keeps the user in the middle.
    const padding = { top: clearance, left: MARGIN, right: MARGIN, bottom: clearance };
    return {
      framing: { bounds: boundsAround({ lat, lng }, radius), padding },
      surroundings: surroundingsOf({ lat, lng }, radius),
    };
  }, [lat, lng, radius, clearance]);
  if (!view || !origin) return null;

  function status(): ReactElement | null {
    if (!online)
      return (
        <Notice
          icon="cloud-off"
          message={t(pins.data ? 'common.outdatedOffline' : 'geo.map.offline')}
        />
      );
    if (pins.error) return <ErrorNotice error={pins.error} onRetry={() => void pins.refetch()} />;
    if (!pins.data) return <Notice tone="neutral" icon="search" message={t('geo.map.looking')} />;
    return pins.data.length ? null : <Notice message={t('rescuing.home.empty')} />;
  }

  return (
    <MapFrame
      className="flex-1"
      label={t('geo.map.nearby', { count: pins.data?.length ?? 0, radius })}
      shops={shops}
      onShops={(shopIds) => setTapped({ shopIds, at: 0 })}
      {...view}
    >
      <View className="absolute right-3" style={{ bottom: clearance }}>
        <IconButton
          variant="raised"
          icon="info-outline"
          label={t('geo.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </View>
      <View
        className="absolute inset-x-3 gap-2"
        style={{ bottom: clearance + SWITCH_ROOM, pointerEvents: 'box-none' }}
      >
        {status()}
        {chosen && (
          <PinPreview
            pin={chosen}
            origin={origin}
            at={at}
            outOf={stack.length}
            onNext={() => setTapped({ ...tapped, at: at + 1 })}
            onClose={() => setTapped({ shopIds: [], at: 0 })}
          />
        )}
      </View>
    </MapFrame>
  );
}
