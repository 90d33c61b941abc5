import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from '../services/api/client';
import { useSubmission, type Submission } from './useSubmission';

/** Checks a form and sends it. A refusal goes beside the fields that it names, or else on the form. */
export function useFormSubmission<Values extends FieldValues, Context, Checked, Choice = void>(
  form: UseFormReturn<Values, Context, Checked>,
  send: (checked: Checked, choice: Choice) => Promise<unknown>,
): Submission<Choice> {
  function showRefusal(error: unknown): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fields) form.setError(name as FieldPath<Values>, { message });
    if (fields.length === 0) form.setError('root', { message: messageOf(error) });
  }

  return useSubmission((choice) =>
    form.handleSubmit((checked) => send(checked, choice).catch(showRefusal))(),
  );
}
