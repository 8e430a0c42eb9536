import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { isApiError } from './api/errors';

/** Puts the server's per-field problems beside their fields. False when it named none. */
export function showFieldProblems<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): boolean {
  const problems = isApiError(error) ? Object.entries(error.fields) : [];
  for (const [name, message] of problems) setError(name as FieldPath<Values>, { message });
  return problems.length > 0;
}
