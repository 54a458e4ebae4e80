export interface SystemPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A Day or a ClockTime. */
  value: string;
  onChange: (value: string) => void;
}
