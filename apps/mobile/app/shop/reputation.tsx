import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BadgeProgress from '@/components/reviews/BadgeProgress';
import ReviewFeed from '@/components/reviews/ReviewFeed';
import StarSpread from '@/components/reviews/StarSpread';
import Card from '@/components/shared/Card';
import FactRow from '@/components/shared/FactRow';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import Text from '@/components/shared/Text';
import { useRefreshShop, useReputation } from '@/lib/queries/reviews';
import type { ScreenProps } from '@/navigation/routes';

export default function ReputationScreen({ route }: ScreenProps<'Reputation'>): ReactElement {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const query = useReputation(shopId);
  const refresh = useRefreshShop(shopId);
  return (
    <Screen title={t('reviews.reputation')} onRefresh={refresh}>
      <OutdatedNotice query={query} />
      <QueryView query={query}>
        {(reputation) => (
          <>
            <StarSpread reputation={reputation} />
            <Card className="gap-3" title={t('reviews.badges')}>
              <Text variant="caption">{`${t('reviews.rule')} ${t('reviews.lineHint')}`}</Text>
              {reputation.badges.map((standing) => (
                <BadgeProgress
                  key={standing.badge}
                  standing={standing}
                  total={reputation.reviewCount}
                />
              ))}
            </Card>
            {reputation.months.length > 0 && (
              <Card className="gap-3" title={t('reviews.byMonth')}>
                {reputation.months.map(({ month, ratingAvg, reviewCount }) => (
                  <FactRow
                    key={month}
                    label={month.replace('-', '/')}
                    value={`${t('reviews.stars', { stars: ratingAvg.toFixed(1) })} · ${t('reviews.total', { total: reviewCount })}`}
                  />
                ))}
              </Card>
            )}
            <ReviewFeed shopId={shopId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
