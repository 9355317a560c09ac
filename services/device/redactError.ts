import type { ErrorKind } from './platform';

const ERROR_NAME_PATTERN = /^\w*(Error|Exception)$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

function extractStackFrames({ stack = '', message }: Error): string[] {
  // The stack begins with the message, whose own lines might look like frames.
  const headerLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(headerLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new Error with only the kind, the class name and the stack frames. Messages, causes
 * and properties are dropped, because they may quote names, notes, tokens or addresses.
 */
export function redactError(kind: ErrorKind, error: unknown): Error {
  const isError = error instanceof Error;
  const name = isError && ERROR_NAME_PATTERN.test(error.name) ? error.name : 'UnknownError';
  const redacted = new Error(`${kind}: ${name}`);
  if (isError) redacted.stack = [String(redacted), ...extractStackFrames(error)].join('\n');
  return redacted;
}
