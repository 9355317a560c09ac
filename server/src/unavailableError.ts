/** A dependency is down. No request is at fault, so the response is 503 and clients retry. */
export class UnavailableError extends Error {
  readonly dependency: string;

  constructor(dependency: 'database' | 'media directory', cause: unknown) {
    super(`The ${dependency} is unavailable`, { cause });
    this.name = 'UnavailableError';
    this.dependency = dependency;
  }
}
