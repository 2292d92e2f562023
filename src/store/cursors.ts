import omit from 'lodash/omit';
import { z } from 'zod';
import { KINDS } from '../types/records';
import type { Vault } from './vault';
import { AFTER_ALL } from './writer';

const NAME = 'cursors';

const cursorSchema = z.object({
  /** Everything synced up to this server time, in microseconds, is on the device. */
  completeTo: z.number(),
  /** The latest server time seen, in microseconds. */
  newest: z.number(),
  /** The device's time when `newest` was seen. */
  seenAt: z.number(),
});

const teamCursorsSchema = z.partialRecord(z.enum(KINDS), cursorSchema);
const cursorsSchema = z.record(z.string(), teamCursorsSchema);

export type Cursor = z.infer<typeof cursorSchema>;
export type TeamCursors = z.infer<typeof teamCursorsSchema>;

/** How far each team's records have been pulled. A cursor is stored only after the records that it covers. */
export class Cursors {
  private byTeam: Record<string, TeamCursors> = {};
  /** Rises when records were lost from the device, so that listeners start over. */
  generation = 0;

  constructor(private readonly vault: Vault) {}

  async load(): Promise<void> {
    const [stored] = await this.vault.readDerived([NAME], (data) => cursorsSchema.parse(data));
    this.byTeam = stored ?? {};
  }

  of(teamId: string): TeamCursors {
    return this.byTeam[teamId] ?? {};
  }

  advance(teamId: string, cursors: TeamCursors): void {
    this.save({ ...this.byTeam, [teamId]: { ...this.of(teamId), ...cursors } });
  }

  forget(teamId: string): void {
    if (teamId in this.byTeam) this.save(omit(this.byTeam, teamId));
  }

  /** Has a team's records pulled again, or without one, every team's. */
  rewind(teamId?: string): void {
    this.generation += 1;
    this.save(teamId === undefined ? {} : omit(this.byTeam, teamId));
  }

  private save(byTeam: Record<string, TeamCursors>): void {
    this.byTeam = byTeam;
    this.vault.write(NAME, () => JSON.stringify(byTeam), AFTER_ALL);
  }
}
