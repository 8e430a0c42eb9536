import type { Point } from '@food-rescue/core/rules/distance';

interface Props {
  address: string;
  pin: Point | null;
  onChange: (pin: Point) => void;
}

export default function PinPicker(_props: Props): null {
  return null;
}
