import type { Generated } from 'kysely';

export interface LibraryTables {
  libraries: {
    id: Generated<string>;
    /** The branch code that catalogue exports use. */
    code: string | null;
    name: string;
    intro: Generated<string>;
    lat: number | null;
    lng: number | null;
    /** Null for the region's. */
    timeZone: string | null;
  };
}
