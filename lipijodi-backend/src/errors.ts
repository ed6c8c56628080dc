/** The error under the wrappers. Drizzle's own wrapper quotes the query's parameters. */
export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause === undefined ? error : rootCause(error.cause);
}

/** A `catch` handler that rethrows as one line: what failed, and why. */
export function failWith(summary: string): (error: unknown) => never {
  return (error) => {
    // A host name with several addresses fails with a code and no message.
    const { message, code } = rootCause(error);
    throw new Error(`${summary} (${message || code}).`);
  };
}
