import { Command } from 'commander';

export const importMembersCommand = new Command('members');
