import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';

interface Props {
  color?: ColorName;
  size?: 'small' | 'large';
}

export default function Spinner({ color = 'leaf', size = 'small' }: Props): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
