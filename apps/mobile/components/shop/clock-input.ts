export interface ClockInputProps {
  label: string;
  mode: 'date' | 'time';
  /** Japan's clock: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}
