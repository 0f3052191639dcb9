import type { ImportKind } from '@library/domain/schemas/imports';
import { catalogueImporter } from '../catalogue';
import { catalogueFormat, type FileFormat } from '../catalogue/source';
import type { Importer } from '../importer';
import { librariesImporter } from '../libraries';
import { membersImporter } from '../members';

export const IMPORTERS: Record<ImportKind, Importer> = {
  catalogue: catalogueImporter,
  libraries: librariesImporter,
  members: membersImporter,
};

export async function formatOf(kind: ImportKind, path: string): Promise<FileFormat['name']> {
  return kind === 'catalogue' ? (await catalogueFormat(path)).name : 'csv';
}
