import type { EFormat } from '@library/domain/eresources';
import type { Generated } from 'kysely';
import type { MediaDetails } from '../../formats/prepared';

interface FileColumns {
  /** The prepared zip that members download. */
  fileKey: string;
  fileSize: number;
  unpackedSize: number;
  fileMd5: string;
  /** Of the file as it was uploaded. */
  mimeType: string;
  originalKey: string;
  originalSha256: string | null;
  fileName: Generated<string>;
  extent: Generated<string>;
  warnings: Generated<string[]>;
}

export interface EResourceTables {
  eresources: FileColumns & { titleId: string; licences: number };
  /** Prepared files that have no title yet. */
  mediaUploads: FileColumns & {
    id: Generated<string>;
    format: EFormat;
    details: MediaDetails;
    coverKey: string | null;
    uploadedAt: Date;
  };
}
