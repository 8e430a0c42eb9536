import type { ReactElement } from 'react';
import { fontFamilyFor } from '@/theme/font-family';
import type { ClockInputProps } from './clock-input';

export default function ClockInput({
  label,
  mode,
  value,
  onChange,
}: ClockInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      max={mode === 'date' ? '2199-12-31' : undefined}
      // A half-typed entry is blank: the last whole one stands, and shows again on leaving.
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      className="min-h-[52px] w-full min-w-0 rounded-control border-[1.5px] border-solid border-line bg-field px-3 text-[16px] text-ink"
      style={{ fontFamily: fontFamilyFor('text', value) }}
    />
  );
}
