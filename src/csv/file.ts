import { CsvError } from './errors';

const MAX_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024;

interface CsvFile {
  /** In bytes, known before the file is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export function checkSize(size: number): void {
  if (size > MAX_FILE_BYTES) throw new CsvError({ code: 'tooLarge', maxMegabytes: MAX_MEGABYTES });
}

/** A file's text. A file over the limit is refused unread. */
export async function readText(file: CsvFile): Promise<string> {
  checkSize(file.size);
  const bytes = await file.bytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvError({ code: 'undecodable' });
  }
}
