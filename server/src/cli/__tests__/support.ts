import { Command } from 'commander';
import { vi } from 'vitest';

/** Runs a command in this process, and returns what it printed. */
export async function runCommand(addCommands: (program: Command) => void, words: string[]) {
  const program = new Command().exitOverride();
  addCommands(program);
  const stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  try {
    await program.parseAsync(words, { from: 'user' });
    return stdout.mock.calls.join('');
  } finally {
    stdout.mockRestore();
  }
}
