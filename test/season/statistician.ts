import xor from 'lodash/xor';
import type { SeasonPlay, SeasonPoint } from '../../src/csv/season/types';
import { expect } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';
import { pickedLine } from '../e2e/support/tracker';

/** Taps a file's points into the tracker by the shortest way that the screen offers, and counts the taps. */
export class Statistician {
  taps = 0;

  constructor(
    private readonly phone: Phone,
    private readonly labelOf: (name: string | null) => string,
    private readonly press = (name: string) =>
      phone.button(name).or(phone.role('checkbox', name)).last().click(),
  ) {}

  async playPoint(point: SeasonPoint) {
    const named = point.plays.flatMap(({ actor, receiver }) => [actor, receiver]);
    if (point.players.length !== 7 || named.some((name) => name !== null && !point.players.includes(name))) {
      throw new Error(
        'The tracker takes points of seven players who make every play. Import this game instead.',
      );
    }
    await this.callLine(point);
    let isHeld = false;
    for (const [at, play] of point.plays.entries()) {
      if (play.type === 'opp_goal' && play.tags.includes('callahan')) continue;
      const isThrow = ['pass', 'goal', 'throwaway', 'drop', 'stall'].includes(play.type);
      if (isThrow && !isHeld) await this.tap(this.labelOf(play.actor));
      await this.tap(...this.buttonsFor(play, point.plays[at + 1]));
      isHeld = play.type === 'pass';
    }
  }

  private async tap(...names: string[]) {
    this.taps += names.length;
    for (const name of names) await this.press(name);
  }

  private async callLine({ players, startedOnOffense }: SeasonPoint) {
    const side = this.phone.button(/^(We|They) pull$/);
    const wanted = startedOnOffense ? 'They pull' : 'We pull';
    const shown = await side.getAttribute('aria-label');
    if (shown !== wanted) await this.tap(shown);
    await expect(side).toHaveAccessibleName(wanted);

    const line = players.map(this.labelOf);
    let toggles = xor(await pickedLine(this.phone), line);
    if (toggles.length > line.length + 1) {
      await this.tap('Clear');
      toggles = line;
    }
    await this.tap(...toggles, 'Start point');
  }

  private buttonsFor({ type, actor, receiver }: SeasonPlay, next?: SeasonPlay) {
    const isTheirCallahan = next?.type === 'opp_goal' && next.tags.includes('callahan');
    return {
      pass: [this.labelOf(receiver)],
      goal: [`Goal, ${this.labelOf(receiver)}`],
      drop: ['Drop', this.labelOf(receiver)],
      throwaway: [isTheirCallahan ? 'Their Callahan' : 'Throwaway'],
      stall: ['Stall'],
      block: [`Block, ${this.labelOf(actor)}`],
      callahan: ['Callahan', this.labelOf(actor)],
      opp_turn: ['They turned it'],
      opp_goal: ['They scored'],
    }[type];
  }
}
