import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';
import { UnderTabBar } from './use-bottom-clearance';

interface Props {
  title: string;
  right?: ReactNode;
}

/** A large title in a tab; a back button and a smaller title anywhere else. */
export default function Header({ title, right }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTab = useContext(UnderTabBar);
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');
  return (
    <View className={`min-h-14 flex-row items-center gap-1 pr-4 ${inTab ? 'pl-4 pt-2' : 'pl-1.5'}`}>
      {!inTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      <Text
        variant={inTab ? 'title' : 'heading'}
        role="heading"
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </Text>
      {right ? <View className="flex-row items-center gap-1">{right}</View> : null}
    </View>
  );
}
