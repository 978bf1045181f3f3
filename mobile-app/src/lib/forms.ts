import { zodResolver } from '@hookform/resolvers/zod';
import { fieldProblemOf } from '@school-family/contract';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from './apiError';

/** A form checked by the same schema, and in the same words, as the server checks it. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: fieldProblemOf }), defaultValues });
}

/** Puts the server's causes beside their fields, and tells whether there were any. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const causes = Object.entries(error.fields).filter(
    ([name]) => form.getValues(name as FieldPath<Values>) !== undefined,
  );
  for (const [name, message] of causes) form.setError(name as FieldPath<Values>, { message });
  return causes.length > 0;
}
