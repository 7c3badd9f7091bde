export interface Place {
  file: string;
  line: number;
}

export interface Fault extends Place {
  message: string;
}

/** Thrown while reading one line of a source; the caller adds the file and the line. */
class SourceError extends Error {}

export function refuse(message: string): never {
  throw new SourceError(message);
}

/** Runs one step, and records its refusal as a fault at `place`. */
export function attempt<T>(place: Place, faults: Fault[], step: () => T): T | undefined {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    faults.push({ file: place.file, line: place.line, message: error.message });
    return undefined;
  }
}

export const formatFault = ({ file, line, message }: Fault): string =>
  `${file}:${line}: ${message}`;
