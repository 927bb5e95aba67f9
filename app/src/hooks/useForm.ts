import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { ApiError, describeError } from '@/api/errors';
import { haptics } from '@/platform/haptics';
import { useErrorsInView } from './useErrorsInView';

export interface FormOptions<Values, Parsed> {
  /** The same core schema that the server applies. */
  schema: z.ZodType<Parsed>;
  initial: Values;
  submit: (parsed: Parsed) => Promise<unknown> | void;
  /** Refusal codes that belong beside a field rather than under the form. */
  fieldOfCode?: Record<string, NoInfer<keyof Values & string>>;
}

type TextNames<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] & string;

/** Messages by dotted path, such as `name` or `habits.0.points`. */
type Errors = Partial<Record<string, string>>;

export interface Form<Values> {
  values: Values;
  errors: Errors;
  /** What went wrong with the form as a whole. */
  error?: string;
  busy: boolean;
  dirty: boolean;
  set: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  field: (name: TextNames<Values>) => { value: string; error?: string; onChangeText: (text: string) => void };
  submit: () => void;
  reset: (values?: Values) => void;
}

function errorsOf(issues: z.core.$ZodIssue[] = []): Errors {
  const errors: Errors = {};
  for (const { path, message } of issues) errors[path.join('.')] ??= message;
  return errors;
}

/** A form that keeps its input whatever goes wrong. Errors show from the first submit, and then follow the typing. */
export function useForm<Values extends object, Parsed>(options: FormOptions<Values, Parsed>): Form<Values> {
  const [pristine, setPristine] = useState(options.initial);
  const [values, setValues] = useState(options.initial);
  const [attempted, setAttempted] = useState(false);
  const [refusal, setRefusal] = useState<Errors>({});
  const [refusals, setRefusals] = useState(0);
  useErrorsInView(refusals);
  // State lags a render behind, which is long enough for a second tap.
  const sending = useRef(false);

  const errors = { ...refusal, ...(attempted && errorsOf(options.schema.safeParse(values).error?.issues)) };

  const set: Form<Values>['set'] = (name, value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setRefusal({});
  };

  const reset = (next = options.initial): void => {
    setPristine(next);
    setValues(next);
    setAttempted(false);
    setRefusal({});
  };

  const refuse = (): void => {
    setRefusals((count) => count + 1);
    haptics.warning();
  };

  const request = useMutation({
    mutationFn: async (parsed: Parsed) => options.submit(parsed),
    // What he typed may be a password, which no cache should keep.
    gcTime: 0,
    onSuccess() {
      haptics.success();
    },
    onError(error) {
      const field = error instanceof ApiError ? options.fieldOfCode?.[error.code] : undefined;
      setRefusal({ [field ?? '']: describeError(error) });
      refuse();
    },
    onSettled() {
      sending.current = false;
    },
  });

  const submit = (): void => {
    if (sending.current) return;
    setAttempted(true);
    setRefusal({});
    const parsed = options.schema.safeParse(values);
    if (!parsed.success) return refuse();

    sending.current = true;
    request.mutate(parsed.data);
  };

  return {
    values,
    errors,
    error: errors[''],
    busy: request.isPending,
    dirty: JSON.stringify(values) !== JSON.stringify(pristine),
    set,
    field: (name) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text) => set(name, text as Values[typeof name]),
    }),
    submit,
    reset,
  };
}
