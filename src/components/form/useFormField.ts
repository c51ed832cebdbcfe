import { useField } from 'react-final-form';

interface FormField<Value> {
  value: Value;
  /** Set after the first attempt to submit, so typing is not interrupted. */
  error: string | undefined;
  onChange(value: Value): void;
}

/** Final Form would otherwise store an emptied field as `undefined`. */
function preserveValue<Value>(value: Value): Value {
  return value;
}

/** Binds a control to the field `name` of the surrounding `Form`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { input, meta } = useField<Value>(name, { parse: preserveValue });
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  return {
    value: input.value,
    error: meta.submitFailed ? (meta.error ?? submitError) : undefined,
    onChange: input.onChange,
  };
}
