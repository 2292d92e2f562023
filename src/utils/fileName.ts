/** A file name holds 255 bytes, and a letter can take four. */
const MAX_SUBJECT_LETTERS = 56;

/** A name that every file system takes: ("Riverside vs A/B", "recap", "png") gives Riverside-vs-A-B-recap.png. */
export function fileName(subject: string, content: string, extension: string): string {
  const title = `${[...subject].slice(0, MAX_SUBJECT_LETTERS).join('')} ${content}`;
  const words = title.split(/[\x00-\x20\s<>:"/\\|?*.%#&^`{}[\]–-]+/).filter(Boolean);
  return `${words.join('-')}.${extension}`;
}
