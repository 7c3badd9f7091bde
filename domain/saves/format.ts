import * as z from 'zod/mini';

/** Turns a stored record into the next version's. `readSave` sets the version. */
export type Migration = (stored: Record<string, unknown>) => Record<string, unknown>;

/** One kind of save. Its version is the one that its last migration leads to. */
export interface SaveFormat<T> {
  version: number;
  schema: z.ZodMiniType<T>;
  /** In order: the first turns version 1 into version 2. */
  migrations: Migration[];
}

export function saveFormat<T>(schema: z.ZodMiniType<T>, migrations: Migration[]): SaveFormat<T> {
  return { version: migrations.length + 1, schema, migrations };
}

/** Why a stored record cannot be opened. */
export type SaveProblem = 'unreadable' | 'newer';

const versioned = z.looseObject({ version: z.int().check(z.positive()) });

export function readSave<T>(
  format: SaveFormat<T>,
  text: string,
): { value: T } | { fault: SaveProblem } {
  try {
    const stored = versioned.parse(JSON.parse(text));
    if (stored.version > format.version) return { fault: 'newer' };

    const migrated = format.migrations
      .slice(stored.version - 1)
      .reduce<Record<string, unknown>>((record, migrate) => migrate(record), stored);
    return { value: format.schema.parse({ ...migrated, version: format.version }) };
  } catch {
    return { fault: 'unreadable' };
  }
}
