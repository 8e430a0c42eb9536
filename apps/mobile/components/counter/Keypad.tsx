import { readScan } from '@food-rescue/core/rules/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Field from '@/components/shared/Field';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', 'erase'],
];

export default function Keypad({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const change = (text: string): void => {
    const isWhole = readScan(text) !== null;
    setTyped(isWhole ? '' : text);
    if (isWhole) onCode(text);
  };
  const isMistyped = typed.normalize('NFKC').replace(/[^\p{L}\d]|ー/gu, '').length >= 6;
  return (
    <View className="grow gap-3">
      <Field
        label={t('counter.code')}
        value={typed}
        onChangeText={change}
        error={isMistyped ? t('counter.errors.not_a_code') : undefined}
        keyboardType="number-pad"
        showSoftInputOnFocus={false}
        autoComplete="off"
        maxLength={100}
        style={{ fontSize: 28, lineHeight: 36, letterSpacing: 8, textAlign: 'center' }}
      />
      <View className="grow justify-end gap-2">
        {ROWS.map((row) => (
          <View key={row.join()} className="max-h-24 grow flex-row gap-2">
            {row.map((key) =>
              key ? (
                <Pressable
                  key={key}
                  role="button"
                  aria-label={key === 'erase' ? t('counter.erase') : key}
                  onPress={() => change(key === 'erase' ? typed.slice(0, -1) : typed + key)}
                  className="min-h-14 flex-1 items-center justify-center rounded-control border border-line bg-card active:bg-leaf-tint"
                >
                  {key === 'erase' ? <Icon name="backspace" /> : <Text variant="title">{key}</Text>}
                </Pressable>
              ) : (
                <View key={key} className="flex-1 border border-transparent" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
