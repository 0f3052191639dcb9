import type { Holiday } from '@library/domain/schemas/hours';
import type { Outline } from '@library/domain/schemas/library';
import type { LibraryProfile } from '@library/domain/schemas/libraryDraft';
import type { ColumnType, Generated } from 'kysely';

/** A column that is written as JSON text and read back parsed. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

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
    profile: Json<Partial<LibraryProfile>>;
    /** Goes up at every change, so that an editor with an older copy is refused. */
    version: Generated<number>;
    updatedAt: Date | null;
  };
  libraryPhotos: {
    id: Generated<string>;
    /** Null from its upload until a library is saved with it, and again once it is taken out. */
    libraryId: string | null;
    position: Generated<number>;
    imageKey: string;
    thumbnailKey: string;
    caption: Generated<string>;
    alt: Generated<string>;
    uploadedAt: Date;
  };
  libraryDirectory: {
    revision: string;
    holidays: Json<Holiday[]>;
    holidaysVersion: number;
    outline: Json<Outline['rings']>;
  };
}
