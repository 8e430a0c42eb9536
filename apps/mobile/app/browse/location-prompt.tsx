import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function LocationPromptScreen(): ReactElement {
  return <Screen title="LocationPrompt">{null}</Screen>;
}
