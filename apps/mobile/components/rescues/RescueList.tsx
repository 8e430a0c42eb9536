import type { Reservation } from '@food-rescue/core/contract/reservations';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '@/components/shared/EmptyState';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView, { type QueryState } from '@/components/shared/QueryView';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { usePullToRefresh } from '@/components/shared/use-pull-to-refresh';
import RescueRow from './RescueRow';

export type Scope = 'upcoming' | 'history';

interface Props {
  scope: Scope;
  query: QueryState<Reservation[]>;
  onEndReached?: () => void;
  footer?: ReactElement;
}

function renderRescue({ item }: { item: Reservation }): ReactElement {
  return (
    <View className="px-4 pt-3">
      <RescueRow reservation={item} />
    </View>
  );
}

export default function RescueList({ scope, query, onEndReached, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomClearance();
  return (
    <>
      <OutdatedNotice query={query} className="mx-4 mt-2" />
      <QueryView query={query}>
        {(rescues) => (
          <FlashList
            data={rescues}
            renderItem={renderRescue}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={onEndReached}
            contentContainerStyle={{ paddingBottom }}
            {...refresh}
            ListFooterComponent={<View className="px-4 pt-3">{footer}</View>}
            ListEmptyComponent={
              <View className="pt-10">
                <EmptyState
                  icon={scope === 'upcoming' ? 'confirmation-number' : 'history'}
                  title={t(`rescuing.rescues.${scope}Empty`)}
                  hint={t(`rescuing.rescues.${scope}Hint`)}
                  action={{
                    label: t('rescuing.rescues.find'),
                    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
                  }}
                />
              </View>
            }
          />
        )}
      </QueryView>
    </>
  );
}
