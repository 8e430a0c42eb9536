import { Suspense, lazy, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { colors, shadows } from '@/theme/tokens';

// Reanimated is a quarter of Home's weight on web, so it is fetched at the first touch.
const SlidingThumb = lazy(() => import('./SlidingThumb'));

const SIDES = [
  { view: 'list', icon: 'view-agenda' },
  { view: 'map', icon: 'map' },
] as const;
export type HomeView = (typeof SIDES)[number]['view'];

const SIDE_WIDTH = 88;
const THUMB = {
  position: 'absolute',
  top: 4,
  bottom: 4,
  left: 4,
  width: SIDE_WIDTH,
  borderRadius: 18,
  backgroundColor: colors.white,
} as const;

interface Props {
  view: HomeView;
  onChange: (view: HomeView) => void;
}

/** The list-or-map pill that floats above the tab bar. */
export default function MapSwitch({ view, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomClearance() - 8;
  const [touched, setTouched] = useState(false);
  const offset = view === 'map' ? SIDE_WIDTH : 0;
  const still = <View style={[THUMB, { transform: [{ translateX: offset }] }]} />;
  return (
    <View
      role="radiogroup"
      aria-label={t('rescuing.home.view')}
      className="absolute flex-row self-center rounded-full bg-leaf-night px-1"
      style={{ bottom, boxShadow: shadows.floating }}
    >
      <Suspense fallback={still}>{touched ? <SlidingThumb offset={offset} style={THUMB} /> : still}</Suspense>
      {SIDES.map((side) => {
        const color = side.view === view ? 'leaf-night' : 'white';
        return (
          <Pressable
            key={side.view}
            role="radio"
            aria-checked={side.view === view}
            onPressIn={() => setTouched(true)}
onPress={() => onChange(side.view)}
            className="h-11 flex-row items-center justify-center gap-1.5 active:opacity-70"
            style={{ width: SIDE_WIDTH }}
          >
            <Icon name={side.icon} size={16} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
              {t(`rescuing.home.${side.view}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
