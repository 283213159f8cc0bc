/** Removes `value` from a copy of `values`, or appends it when it is absent. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(member => member !== value)
    : [...values, value];
}
