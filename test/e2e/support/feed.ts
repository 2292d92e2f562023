import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** The Plays screen of one phone. */
export class Feed {
  constructor(readonly phone: Phone) {}

  static async open(phone: Phone, game: { id: string }, point?: { id: string }) {
    await phone.open(`/games/${game.id}/plays${point ? `?pointId=${point.id}` : ''}`);
    return new Feed(phone);
  }

  get list() {
    return this.phone.page.getByTestId('feed');
  }

  /** The score, the opponent and the status. */
  get scoreBar() {
    return this.phone.page.getByTestId('score-bar').first();
  }

  point(number: number) {
    return this.list.getByTestId(`point-${number}`);
  }

  plays(words?: string) {
    return this.list.getByTestId('play').filter({ hasText: words });
  }

  /** The whole of a short game, in order. */
  async expectPlays(words: string[]) {
    await expect(this.plays()).toContainText(words);
    await expect(this.plays()).toHaveCount(words.length);
  }

  /** Shows a part of the open sheet, such as "Thrower" or "Line". */
  async part(name: string) {
    await this.phone.role('tab', new RegExp(`^${name},`)).click();
  }

  async tick(...names: string[]) {
    for (const name of names) await this.phone.role('checkbox', name).click();
  }

  /** Taps the button that ends the open sheet. */
  async finish(name = 'Save') {
    await this.phone.tapInDialog(name);
    await expect(this.phone.role('dialog')).toHaveCount(0);
  }
}
