import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { formStrings } from '@/constants/strings/forms';
import { reportError } from '@/lib/errors';

import { useHaptics } from './useHaptics';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Returns the schema that parses the values. `now` is the instant of the submit. */
  getSchema: (now: number) => v.GenericSchema<unknown, Output>;
  onSave: (output: Output) => Promise<void>;
  /** Runs once `onSave` has succeeded and leaving the screen no longer asks to discard. */
  onSaved: (output: Output) => void;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormControls {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** Why the last submit saved nothing. */
  submitError: string | undefined;
  submit: () => Promise<void>;
}

interface Form<Values> extends FormControls {
  values: Values;
  getFieldProps: <Name extends keyof Values>(name: Name) => FieldProps<Values[Name]>;
}

/** Form state for one save. Further submits are ignored while it runs and after it succeeds. */
export function useForm<Values extends object, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const playHaptic = useHaptics();
  const [initialValues] = useState(options.initialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<Partial<Record<PropertyKey, string>>>({});
  const [saveError, setSaveError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const [saved, setSaved] = useState<{ output: Output }>();
  const isSubmitBlocked = useRef(false);

  const onSaved = useEffectEvent(options.onSaved);
  useEffect(() => {
    if (saved) onSaved(saved.output);
  }, [saved]);

  async function submit(): Promise<void> {
    if (isSubmitBlocked.current) return;
    const result = v.safeParse(options.getSchema(Date.now()), values, { abortPipeEarly: true });
    setSaveError(undefined);
    setErrors(
      Object.fromEntries(
        (result.issues ?? []).map((issue) => [issue.path?.[0].key, issue.message]),
      ),
    );
    if (!result.success) return playHaptic('warning');

    isSubmitBlocked.current = true;
    setIsSaving(true);
    try {
      await options.onSave(result.output);
      Keyboard.dismiss();
      playHaptic('success');
      setSaved({ output: result.output });
    } catch (error) {
      isSubmitBlocked.current = false;
      setSaveError(reportError(error));
    }
    setIsSaving(false);
  }

  return {
    values,
    submit,
    isSaving,
    hasUnsavedChanges: !saved && JSON.stringify(values) !== JSON.stringify(initialValues),
    submitError: Object.values(errors).some(Boolean) ? formStrings.invalidSummary : saveError,
    getFieldProps: (name) => ({
      value: values[name],
      error: errors[name],
      onChange(value) {
        setValues((previousValues) => ({ ...previousValues, [name]: value }));
        setErrors((previousErrors) => ({ ...previousErrors, [name]: undefined }));
      },
    }),
  };
}
