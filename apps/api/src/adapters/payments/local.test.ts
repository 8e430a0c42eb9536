import { expect, test } from 'vitest';
import { localPayments } from './local';

test('the first ending of a charge stands, and only the latest charges are remembered', async () => {
  const provider = localPayments(2);
  await provider.cancel('a');
  expect(await provider.charge('a', 'local_success')).toEqual({ kind: 'cancelled' });
  await provider.charge('b', 'local_success');
  await provider.charge('c', 'unknown card');
  const states = await Promise.all(['a', 'b', 'c'].map((ref) => provider.inspect(ref)));
  expect(states.map(({ kind }) => kind)).toEqual(['open', 'succeeded', 'declined']);
});
