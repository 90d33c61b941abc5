import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from '../services/api/client';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;

/** Puts a refusal beside the fields that it names, or else on the form as a whole. */
export function showRefusal<Values extends FieldValues>(form: Form<Values>, error: unknown): void {
  const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [name, message] of fields) form.setError(name as FieldPath<Values>, { message });
  if (fields.length === 0) form.setError('root', { message: messageOf(error) });
}
