export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** The props of any control that picks one option of several. */
export interface Choice<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
