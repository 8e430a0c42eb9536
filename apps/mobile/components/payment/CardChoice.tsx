import { DEMO_CARDS, type DemoCard } from '@food-rescue/core/rules/demo-cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Card from '@/components/shared/Card';
import Icon from '@/components/shared/Icon';
import Row from '@/components/shared/Row';
import Text from '@/components/shared/Text';

interface Props {
  value: DemoCard;
  disabled: boolean;
  onChange: (card: DemoCard) => void;
}

export default function CardChoice({ value, disabled, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('money.card')}>
      <Text variant="caption">{t('money.demo')}</Text>
      <View role="radiogroup" aria-label={t('money.card')}>
        {DEMO_CARDS.map((card) => (
          <Pressable
            key={card}
            role="radio"
            aria-checked={card === value}
            disabled={disabled}
            onPress={() => onChange(card)}
            className="active:opacity-70"
          >
            <Row
              icon="credit-card"
              label={t(`money.cards.${card}.name`)}
              hint={t(`money.cards.${card}.hint`)}
            >
              {card === value ? (
                <Icon name="radio-button-checked" color="leaf" />
              ) : (
                <Icon name="radio-button-unchecked" color="muted" />
              )}
            </Row>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
