import type { Format, Medium } from '@library/domain/formats';
import type { Copy } from '@library/domain/schemas/catalogue';
import type { ImportDigest, ImportJob, ImportKind, ImportOptions } from '@library/domain/schemas/imports';
import type { Holding } from '@library/domain/schemas/title';
import type { Generated } from 'kysely';

/** `unavailable` is a copy that an import reported as out, missing or not for loan, with no loan of ours behind it. */
export type CopyState = Copy['state'];

export interface CatalogueTables {
  titles: {
    id: Generated<string>;
    workId: Generated<string>;
    /** Always 13 digits. */
    isbn: string | null;
    /** Searchable, but never used to merge or prefill. */
    otherIsbns: Generated<string[]>;
    title: string;
    subtitle: Generated<string>;
    volume: Generated<string>;
    edition: Generated<string>;
    /** The first author, as members see the name. */
    author: Generated<string>;
    contributors: Generated<string[]>;
    originalTitle: Generated<string>;
    originalAuthor: Generated<string>;
    publisher: Generated<string>;
    year: number | null;
    language: Generated<string>;
    series: Generated<string>;
    subjects: Generated<string[]>;
    category: Generated<string>;
    format: Format;
    medium: Generated<Medium>;
    description: Generated<string>;
    coverKey: string | null;
    addedAt: Generated<Date>;
    /** Loans that an import reported. They count toward popularity for 30 days from `importedLoansAt`. */
    importedLoans: Generated<number>;
    importedLoansAt: Date | null;
    withdrawn: Generated<boolean>;
    /** What the titles of one work share; see `workSignature`. */
    workKey: string | null;
    /** Staff chose the work, so nothing regroups the title. */
    workFixed: Generated<boolean>;
    /** The record's number in the system that exported it. */
    controlNumber: string | null;
    /** Fields that staff changed, which imports leave alone. */
    editedFields: Generated<string[]>;
    /** The work key before staff first changed it, by which imports still know the title. */
    formerKey: string | null;
  };
  copies: {
    id: Generated<string>;
    titleId: string;
    /** The library that owns the copy. */
    libraryId: string;
    callNumber: Generated<string>;
    barcode: Generated<string>;
    state: Generated<CopyState>;
    /** What an import last said of the copy. Saying the same again changes nothing. */
    reported: string | null;
  };
  /** A view over `copies`. */
  holdings: Holding;
  /** Imports made in the console. */
  importJobs: {
    id: Generated<string>;
    kind: ImportKind;
    fileName: string;
    /** Null once the file is no longer kept. */
    fileKey: string | null;
    rejectedKey: string | null;
    staffName: string;
    createdAt: Date;
    /** When its process was last heard from. */
    touchedAt: Date;
    state: Generated<ImportJob['state']>;
    /** Counts its runs, so that a run given up for dead cannot write over a later one. */
    attempt: Generated<number>;
    options: Generated<ImportOptions>;
    share: Generated<number>;
    report: ImportDigest | null;
    failure: string | null;
  };
}
