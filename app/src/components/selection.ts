export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown after the label when above 0. */
  count?: number;
}

export interface SelectionProps<Value> {
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

export function formatOptionLabel({ label, count }: Option<unknown>): string {
  return count ? `${label} ${count}` : label;
}
