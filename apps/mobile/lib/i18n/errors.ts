import i18next, { t } from 'i18next';
import { isApiError } from '@/lib/api/errors';

/** Each area words its own codes, under `errors` and `problems` in its file. */
function wordsFor(
  group: 'errors' | 'problems',
  code: string,
  values: object = {},
): string | undefined {
  const areas = Object.keys(i18next.getResourceBundle(i18next.language, 'translation'));
  const candidates = areas.map((area) => `${area}.${group}.${code}`);
  return t(candidates, { replace: values, defaultValue: '' }) || undefined;
}

/** A sentence for anything thrown. The words may use `{{message}}` and the error's details. */
export function describeError(error: unknown): string {
  if (!isApiError(error)) return t('common.errors.unexpected');
  const [problem] = Object.values(error.fields);
  return (
    (problem && wordsFor('problems', problem)) ??
    wordsFor('errors', error.code, { message: error.message, ...error.details }) ??
    t('common.errors.unexpected')
  );
}

/** A sentence for a field's problem code. */
export function describeProblem(code: string): string {
  return (
    wordsFor('problems', /^\w+$/.test(code) ? code : 'invalid') ?? t('common.problems.invalid')
  );
}
