export interface SliderProps {
  /** The accessible name. */
  readonly label: string;
  readonly value: number;
  /** `value` with its unit, for screen readers. */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly onChange: (value: number) => void;
  readonly disabled?: boolean;
}
