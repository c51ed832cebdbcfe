import type { RefObject } from 'react';
import { useForm } from 'react-final-form';
import type { TextInput, TextInputProps } from 'react-native';

export type FieldRef = RefObject<TextInput | null>;

/** Makes the return key focus `nextFieldRef`, or submit the form without one. */
export function useReturnKey(
  nextFieldRef: FieldRef | undefined,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  const form = useForm();
  return {
    enterKeyHint: nextFieldRef ? 'next' : 'go',
    submitBehavior: 'submit',
    onSubmitEditing: () =>
      nextFieldRef ? nextFieldRef.current?.focus() : form.submit(),
  };
}
