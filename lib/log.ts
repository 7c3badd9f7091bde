/** A line of a stack trace, as V8 and Hermes write it, or as JavaScriptCore and Firefox do. */
const FRAME = /^\s+at .+|^[^\s@]*@\S+:\d+:\d+$/;
/** A code that a library chose from its own list, such as `ECONNABORTED`. */
const CODE = /^[A-Z][A-Z\d_]+$/;
const MOST_FRAMES = 8;

/**
 * The kind of an error and where it was thrown. The message is left out: a JSON, zod or HTTP
 * error quotes the text that it choked on, which may be a child's name or answers.
 */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;

  const code = 'code' in error && CODE.test(String(error.code)) ? ` ${error.code}` : '';
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => FRAME.test(line))
    .slice(0, MOST_FRAMES);

  return [error.name + code, ...frames].join('\n');
}

/**
 * Writes a caught error to the device's own log. Nothing is sent anywhere.
 * `where` is fixed text, such as 'saves.write': never build it from a child's data.
 */
export function logError(where: string, error: unknown): void {
  console.warn(`[${where}] ${describe(error)}`);
}
