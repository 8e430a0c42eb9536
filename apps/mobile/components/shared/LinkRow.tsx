import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Icon from './Icon';
import Row, { type RowProps } from './Row';
import Text from './Text';

interface Props extends RowProps {
  value?: string;
  onPress: () => void;
}

export default function LinkRow({ value, onPress, ...row }: Props): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <Row {...row}>
        {value ? (
          <Text color="muted" numberOfLines={1} className="max-w-[45%]">
            {value}
          </Text>
        ) : null}
        <Icon name="chevron-right" size={22} color="muted" />
      </Row>
    </Pressable>
  );
}
