/** One choice of a segmented control or a dropdown. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** What screen readers say, where the label is too short to stand alone. */
  name?: string;
}
