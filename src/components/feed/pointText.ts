import truncate from 'lodash/truncate';
import type { PointOutcome } from '../../engine/point';
import { t } from '../../i18n';
import { hangText, playerLabel } from '../../i18n/playText';
import type { Action, Point } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { joinDetails } from '../ui';

const FIRST_NAME = { length: 9, omission: '…' };

/** Numbers and first names, so that seven players fit on two lines. */
function briefNames(ids: readonly string[], players: PlayersById): string {
  const brief = (id: string): string => {
    const [number, firstName] = playerLabel(players.get(id)).split(' ');
    return [number, truncate(firstName, FIRST_NAME)].join('\u00A0').trim();
  };
  return ids.map(brief).join(', ');
}

export function lineText({ point, isScoreOnly }: PointOutcome, players: PlayersById): string {
  if (point.lineup.length > 0) return briefNames(point.lineup, players);
  return t(isScoreOnly ? 'feed.heading.scoreOnly' : 'feed.heading.noLine');
}

export function subsText({ subs }: Point, players: PlayersById): string {
  const ids = subs.map(({ inId }) => inId);
  return t('feed.heading.subs', { players: briefNames(ids, players) });
}

export function pullText({ pullerId, pullOutcome, pullHangMs }: Point, players: PlayersById): string {
  const details = joinDetails([
    pullerId !== null && briefNames([pullerId], players),
    pullHangMs !== null && hangText(pullHangMs),
    pullOutcome !== 'none' && t(`plays.pullOutcome.${pullOutcome}`),
  ]);
  return t('feed.heading.pull', { details });
}

export function sideText({ startedOnOffense }: Pick<Point, 'startedOnOffense'>): string {
  return t(startedOnOffense ? 'plays.offense' : 'plays.defense');
}

export function tagsText({ tags }: Action): string {
  return joinDetails(tags.map((tag) => t(`plays.tag.${tag}`)));
}
