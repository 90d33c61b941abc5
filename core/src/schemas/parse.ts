import { ValidationError, type Schema } from 'yup';
import { invalidFields, RefusalError } from '../contract/refusals';

/** Gives the tidied value, or throws `invalid_input` with a sentence for each bad field. */
export function parse<T>(
  schema: Pick<Schema<T>, 'validateSync'>,
  input: unknown,
  context?: object,
): T {
  try {
    return schema.validateSync(input, { abortEarly: false, disableStackTrace: true, context });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const problem of error.inner) fields[problem.path || 'body'] ??= problem.message;
    throw new RefusalError(invalidFields(fields));
  }
}
