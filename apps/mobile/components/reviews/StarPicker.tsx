import { STARS } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';

interface Props {
  stars: number;
  onChange: (stars: number) => void;
}

export default function StarPicker({ stars, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const words = t('reviews.starWords').split(',');
  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t('reviews.ask')} className="flex-row">
        {STARS.map((star) => (
          <Pressable
            key={star}
            role="radio"
            aria-label={t('reviews.stars', { stars: star })}
            aria-checked={star === stars}
            onPress={() => onChange(star)}
            className="p-1.5 active:opacity-60"
          >
            <Icon
              name={star <= stars ? 'star' : 'star-border'}
              size={44}
              color={star <= stars ? 'star' : 'outline'}
            />
          </Pressable>
        ))}
      </View>
      <Text variant="label" aria-live="polite" color={stars ? 'ink' : 'muted'}>
        {words[stars - 1] ?? t('reviews.tapStar')}
      </Text>
    </View>
  );
}
