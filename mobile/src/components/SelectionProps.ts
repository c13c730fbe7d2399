export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
}

/** The props shared by every single-choice control. */
export interface SelectionProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
