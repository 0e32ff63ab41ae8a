/** What a section, banner or empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}
