import type { Stats } from '../engine/counts';
import { createLedgerEncoder, decodeLedger, type LedgerEncoder } from './codec/ledgerCodec';
import { decodeStats, encodeStats } from './codec/statsCodec';
import { isDeletedGame, type Ledger, type LedgerKey } from './ledger';
import { summarySchema, type Summary } from './summary';
import type { Vault } from './vault';

const LEDGERS = 'ledger/';
const ledgerName = (key: LedgerKey): string => LEDGERS + key;
const summaryName = (key: LedgerKey): string => `summary/${key}`;
const statsName = (key: LedgerKey): string => `stats/${key}`;

/**
 * How ledgers lie in storage. A summary vouches for its ledger's stats and for itself: it is removed
 * before the ledger first changes and written again last. So whenever the app dies, a ledger either
 * has a true summary or none, and start-up rebuilds the missing ones.
 */
export class Shelf {
  /** The ledgers that changed since their summary was written. */
  private readonly touched = new Set<LedgerKey>();
  private readonly encoders = new Map<LedgerKey, LedgerEncoder>();

  constructor(private readonly vault: Vault) {}

  /** Every stored ledger, with its summary unless it was touched. */
  async list(): Promise<[LedgerKey, Summary | undefined][]> {
    const names = (await this.vault.names()).filter((name) => name.startsWith(LEDGERS));
    const keys = names.map((name) => name.slice(LEDGERS.length) as LedgerKey);
    const summaries = await this.vault.readDerived(keys.map(summaryName), (data) =>
      summarySchema.parse(data),
    );
    return keys.map((key, at) => [key, summaries[at]]);
  }

  read(key: LedgerKey, onUnreadable: () => void): Promise<Ledger | undefined> {
    return this.vault.read(ledgerName(key), (data) => decodeLedger(key, data), onUnreadable);
  }

  readStats(keys: readonly LedgerKey[]): Promise<(Stats | undefined)[]> {
    return this.vault.readDerived(keys.map(statsName), decodeStats);
  }

  /** Encodes a ledger ahead of its first change, which then costs only the groups that it touches. */
  prepare(ledger: Ledger): void {
    if (!this.encoders.has(ledger.key)) this.encoderOf(ledger.key)(ledger);
  }

  /** No more changes are expected for now. */
  release(key: LedgerKey): void {
    this.encoders.delete(key);
  }

  write(ledger: Ledger): void {
    const { key } = ledger;
    if (!this.touched.has(key)) this.vault.remove(summaryName(key), ledgerName(key));
    this.touched.add(key);
    // An encoder keeps every id that it has met, and a deletion must free their room.
    if (isDeletedGame(ledger)) this.release(key);
    const encode = this.encoderOf(key);
    this.vault.write(ledgerName(key), () => encode(ledger));
  }

  writeSummary(key: LedgerKey, summary: Summary, stats: Stats | null): void {
    this.touched.delete(key);
    if (stats) this.vault.write(statsName(key), () => encodeStats(stats), ledgerName(key));
    else this.vault.remove(statsName(key), ledgerName(key));
    this.vault.write(summaryName(key), () => JSON.stringify(summary), ledgerName(key));
  }

  remove(key: LedgerKey): void {
    this.touched.delete(key);
    this.release(key);
    for (const name of [summaryName(key), statsName(key), ledgerName(key)]) {
      this.vault.remove(name, ledgerName(key));
    }
  }

  isTouched(key: LedgerKey): boolean {
    return this.touched.has(key);
  }

  /** Storage holds the ledger's latest state. */
  isWritten(key: LedgerKey): boolean {
    return !this.vault.writer.isPending(ledgerName(key));
  }

  private encoderOf(key: LedgerKey): LedgerEncoder {
    const encode = this.encoders.get(key) ?? createLedgerEncoder();
    this.encoders.set(key, encode);
    return encode;
  }
}
