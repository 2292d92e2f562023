import type { Clock, KeyValueStorage } from '../services/platform';
import { seal, unseal } from './codec/format';
import { Writer } from './writer';

type Parse<T> = (data: unknown) => T;

function tryParse<T>(text: string, parse: Parse<T>): T | undefined {
  try {
    return parse(unseal(text));
  } catch {
    return undefined;
  }
}

/** The versioned values under one key prefix. */
export class Vault {
  readonly writer: Writer;
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    owner: string,
  ) {
    this.prefix = `brickmark/${owner}/`;
    this.writer = new Writer(storage, clock);
  }

  async names(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** A value that cannot be read is moved to a name of its own, ahead of any write that would replace it. */
  async read<T>(name: string, parse: Parse<T>, onUnreadable?: () => void): Promise<T | undefined> {
    const text = await this.storage.getItem(this.prefix + name);
    if (text === null) return undefined;
    const value = tryParse(text, parse);
    if (value !== undefined) return value;
    this.writer.add({
      lane: name,
      key: `${this.prefix}unreadable/${this.clock.now()}/${name}`,
      value: () => text,
    });
    onUnreadable?.();
    this.remove(name);
    return undefined;
  }

  /** Reads values that can be made again from others, so an unreadable one is only missing. */
  async readDerived<T>(names: readonly string[], parse: Parse<T>): Promise<(T | undefined)[]> {
    if (names.length === 0) return [];
    const texts = new Map(await this.storage.multiGet(names.map((name) => this.prefix + name)));
    return names.map((name) => {
      const text = texts.get(this.prefix + name);
      return text ? tryParse(text, parse) : undefined;
    });
  }

  write(name: string, json: () => string, lane = name): void {
    this.writer.add({ lane, key: this.prefix + name, value: () => seal(json()) });
  }

  remove(name: string, lane = name): void {
    this.writer.add({ lane, key: this.prefix + name, value: null });
  }

  async erase(): Promise<void> {
    await this.writer.abandon();
    for (const name of await this.names()) this.remove(name);
    await this.writer.flush();
  }
}
