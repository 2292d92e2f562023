import { fromUint8Array, toUint8Array } from 'js-base64';
import { parse, stringify, validate } from 'uuid';

const VERBATIM = '=';

/** A uuid takes 22 characters instead of 36. Other text is kept behind a marker. */
export function packText(text: string): string {
  return validate(text) && text === text.toLowerCase() ? fromUint8Array(parse(text), true) : VERBATIM + text;
}

export function unpackText(packed: string): string {
  return packed.startsWith(VERBATIM) ? packed.slice(1) : stringify(toUint8Array(packed));
}

/** Numbers the texts that repeat within a value. A text keeps its number, so encoded rows can be reused. */
export class Dictionary {
  private readonly numbers = new Map<string, number>();
  readonly packed: string[] = [];

  /** 0 stands for null. */
  numberOf(text: string | null): number {
    if (text === null) return 0;
    const number = this.numbers.get(text) ?? this.packed.push(packText(text));
    this.numbers.set(text, number);
    return number;
  }
}

export type LookUp = (number: number) => string;

export function readDictionary(packed: readonly string[]): LookUp {
  const texts = packed.map(unpackText);
  return (number) => {
    const text = texts[number - 1];
    if (text === undefined) throw new Error(`The dictionary has no entry ${number}`);
    return text;
  };
}
