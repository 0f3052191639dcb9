import { importCommand } from './importRunner';

export const importMembersCommand = importCommand(
  'members',
  'add or update members from a CSV file',
  async () => (await import('../services/imports/members')).membersImporter,
);
