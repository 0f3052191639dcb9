import { createInterface } from 'node:readline';
import { invalid } from '@library/domain/errors';

/** Asks twice at a terminal, showing nothing that is typed. Otherwise takes the first line of standard input. */
export async function askPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const input = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const { done, value } = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (done) throw invalid('No password was given. Type it when asked, or pass it on standard input.');
    return value;
  }
  try {
    const password = await ask('Password: ');
    if (terminal && (await ask('Password again: ')) !== password) throw invalid('The two passwords are not the same.');
    return password;
  } finally {
    input.close();
  }
}
