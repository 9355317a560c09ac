import type { Failure, Result } from '@/services/result';

export async function unwrapValue<Value>(pending: Promise<Result<Value>>): Promise<Value> {
  const result = await pending;
  if (!result.ok) throw new Error(`Expected a success, received ${JSON.stringify(result.failure)}`);
  return result.value;
}

export async function unwrapFailure(pending: Promise<Result<unknown>>): Promise<Failure> {
  const result = await pending;
  if (result.ok) throw new Error(`Expected a failure, received ${JSON.stringify(result.value)}`);
  return result.failure;
}
