import { readFile, stat } from 'node:fs/promises';
import { CsvError } from '../src/csv/errors';
import { readText } from '../src/csv/file';
import { describeCsvError } from '../src/i18n/csvProblems';

export async function readTextAt(path: string): Promise<string> {
  const { size } = await stat(path);
  return readText({ size, bytes: () => readFile(path) });
}

/** Prints the command's result as JSON. If it fails, prints why on standard error and exits 1. */
export async function runCommand(command: () => Promise<object>): Promise<void> {
  try {
    console.log(JSON.stringify(await command(), null, 1));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    console.error(error instanceof CsvError ? describeCsvError(error) : error.message);
    process.exitCode = 1;
  }
}
