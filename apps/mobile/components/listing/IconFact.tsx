import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon, { type IconName } from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import type { ColorName } from '@/theme/tokens';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export default function IconFact({ icon, text, color = 'body' }: Props): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={15} color={color} />
      <Text variant="tag" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
