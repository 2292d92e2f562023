/** A keyword without its case, spaces and punctuation: "D-line" is `dline`. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-–—./\\()[\]:*?'’]/g, '');
}

/** As `wordKey`, and without a hint in brackets: "Gender (M/F)" is `gender`. */
export function headingKey(text: string): string {
  return wordKey(text.replace(/\([^()]*\)$/, ''));
}

/** A whole number as a spreadsheet may format it ("07", "7.0", "1,200"), or null. */
export function wholeNumber(text: string): number | null {
  const digits = /^(\d+|[1-9]\d{0,2}(?:[.,\s'’]\d{3})+)(?:[.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

/** A name without the differences that retyping it makes. */
export function nameKey(name: string): string {
  return name.trim().normalize().toLowerCase().replace(/\s+/g, ' ').replace(/’/g, "'");
}
