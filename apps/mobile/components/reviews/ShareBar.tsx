import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';

interface Props {
  part: number;
  whole: number;
  color: ColorName;
  markPercent?: number;
}

/** Illustrates figures that the text beside it also gives. */
export default function ShareBar({ part, whole, color, markPercent }: Props): ReactElement {
  const percent = whole === 0 ? 0 : (100 * part) / whole;
  return (
    <View aria-hidden className="h-2 grow rounded-full bg-line">
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
      {markPercent !== undefined && (
        <View className="absolute -top-1 h-4 w-0.5 bg-ink" style={{ left: `${markPercent}%` }} />
      )}
    </View>
  );
}
