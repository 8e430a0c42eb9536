import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A banner in the page. A `danger` one is read out as it appears. */
export default function Notice({
  message,
  tone = 'crust',
  icon,
  action,
  className = '',
}: Props): ReactElement {
  const { wash, text } = tones[tone];
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control pl-3.5 ${action ? '' : 'pr-3.5'} ${className}`}
      style={{ backgroundColor: colors[wash] }}
    >
      <Icon name={icon ?? (tone === 'danger' ? 'error-outline' : 'info-outline')} color={text} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        color={text}
        className="flex-1 py-2.5"
      >
        {message}
      </Text>
      {action && <Button variant="quiet" size="small" {...action} />}
    </View>
  );
}
