import { isInJapanBounds } from '@food-rescue/core/rules/distance';
import { Suspense, lazy, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Notice from '@/components/shared/Notice';
import Spinner from '@/components/shared/Spinner';
import { readPosition } from '@/lib/device/position';
import { useWhereabouts } from '@/stores/filters';
import ShibuyaOffer from './ShibuyaOffer';

const AreaPicker = lazy(() => import('@/components/search/AreaPicker'));

interface Props {
  /** Shows the station field from the start. */
  typing?: boolean;
  onChosen?: () => void;
}

/** The ways to say where to look: the phone's position, or a station or area by name. */
export default function LocationChoice({ typing = false, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const [byName, setByName] = useState(typing);
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<'denied' | 'unavailable' | 'abroad'>();

  async function locate(): Promise<void> {
    setLocating(true);
    const found = await readPosition({ ask: true });
    setLocating(false);
    if (typeof found === 'string' || !isInJapanBounds(found)) {
      setProblem(typeof found === 'string' ? found : 'abroad');
      setByName(true);
      return;
    }
    useWhereabouts.setState({ position: found, area: null });
    onChosen?.();
  }

  return (
    <View className="gap-3">
      <Button
        icon="my-location"
        label={t('rescuing.location.useMine')}
        busy={locating}
        onPress={locate}
      />
      {problem && <Notice icon="location-off" message={t(`rescuing.location.${problem}`)} />}
      {!byName && (
        <Button
          variant="outline"
          label={t('rescuing.location.byName')}
          onPress={() => setByName(true)}
        />
      )}
      <ShibuyaOffer onPicked={onChosen} />
      {byName && (
        <Suspense fallback={<Spinner />}>
          <AreaPicker onPicked={() => onChosen?.()} />
        </Suspense>
      )}
    </View>
  );
}
