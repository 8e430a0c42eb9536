import type { ReactElement } from 'react';
import { View } from 'react-native';
import Spinner from './Spinner';

export default function Loading(): ReactElement {
  return (
    <View className="grow items-center justify-center py-12">
      <Spinner size="large" />
    </View>
  );
}
