import type { Command } from 'commander';

export function addVerseCommands(program: Command): void {
  void program;
}
