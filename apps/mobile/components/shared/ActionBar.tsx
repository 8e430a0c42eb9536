import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '@/theme/tokens';
import { useBottomClearance } from './use-bottom-clearance';

/** The bar pinned below a screen's content. */
export default function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomClearance() - 4;
  return (
    <View
      className="gap-2 rounded-t-sheet bg-card px-4 pt-3"
      style={{ boxShadow: shadows.bar, paddingBottom }}
    >
      {children}
    </View>
  );
}
