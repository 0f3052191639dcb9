import { InvalidArgumentError } from 'commander';
import { importCommand } from './importRunner';

function addBranch(pair: string, branches: Record<string, string> = {}): Record<string, string> {
  const [, code, library] = /^(.+?)=(.+)$/.exec(pair) ?? [];
  if (!code || !library) throw new InvalidArgumentError('Write it as CODE=LIBRARY, such as CPL=Central.');
  return { ...branches, [code]: library };
}

export const importCatalogueCommand = importCommand(
  'catalogue',
  'load titles and their copies from MARC 21 (binary or XML) or CSV',
  async () => (await import('../services/imports/catalogue')).catalogueImporter,
)
  .option('--item-field <field>', 'the MARC field that holds items: 952, or 945:library=l,barcode=i,call=a,status=s')
  .option('--branch <code=library>', "map a file's branch code to a library's code or name (repeatable)", addBranch);
