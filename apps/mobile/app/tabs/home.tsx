import { Suspense, lazy, useState, type ReactElement } from 'react';
import FilterBar from '@/components/browse/FilterBar';
import HomeHeader from '@/components/browse/HomeHeader';
import LocationWelcome from '@/components/browse/LocationWelcome';
import MapSwitch, { type HomeView } from '@/components/browse/MapSwitch';
import NearbyList from '@/components/browse/NearbyList';
import { useFreshPosition } from '@/components/browse/use-fresh-position';
import Loading from '@/components/shared/Loading';
import Screen from '@/components/shared/Screen';
import { useOrigin } from '@/stores/filters';

const NearbyMap = lazy(() => import('@/components/map/NearbyMap'));

export default function HomeScreen(): ReactElement {
  const [view, setView] = useState<HomeView>('list');
  const origin = useOrigin();
  useFreshPosition();
  if (!origin) return <LocationWelcome />;
  return (
    <Screen scroll={false} header={<HomeHeader />}>
      <FilterBar />
      <Suspense fallback={<Loading />}>{view === 'list' ? <NearbyList /> : <NearbyMap />}</Suspense>
<MapSwitch view={view} onChange={setView} />
    </Screen>
  );
}
