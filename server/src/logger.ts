import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

// Messages are left out: those of pg, nodemailer and JSON.parse quote the values that they handled.
function serializeError(error: unknown): Record<string, unknown> {
  const { name, code, constraint, syscall, responseCode, dependency, message, stack, cause } =
    Object(error) as Record<string, unknown>;
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  return {
    name,
    code,
    constraint,
    syscall,
    responseCode,
    dependency,
    frames,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Log an error under the key `error`, so that it is stripped of users' text. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
