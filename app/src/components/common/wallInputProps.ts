/** A day (`YYYY-MM-DD`) or a time (`HH:mm`) as a wall clock shows it, in no zone. */
export interface WallInputProps {
  mode: 'date' | 'time';
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
