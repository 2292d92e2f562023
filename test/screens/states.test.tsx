import { act, screen } from '@testing-library/react-native';
import { SIGNED_IN_PATHS } from '../../src/navigation/links';
import { TeamBuilder } from '../support/builders';
import { launch, shown, tap } from './launch';

const PATHS = Object.values(SIGNED_IN_PATHS).filter((path) => /:\w+Id/.test(path));
const linkTo = (path, ids) => path.replace(/:(\w+)/g, (_, name) => ids[name] ?? 'gone');

test.each(PATHS)('%s says when its subject is gone, and leads back', async (path) => {
  await launch({ link: linkTo(path, {}) });
  await shown(/^(Team|Game) not found$/);
  await tap('Back');
  await shown('Your teams');
});

test.each([
  ['games', 'No games yet'],
  ['teams', /^You are offline/],
  ['teams/:teamId', 'No players yet'],
  ['teams/:teamId/stats', 'No stats yet'],
  ['teams/:teamId/attendance', 'No sessions yet'],
  ['teams/:teamId/members', 'Members need a connection'],
  ['teams/:teamId/invite', 'Not uploaded yet'],
  ['teams/:teamId/players/:playerId', 'Player not found'],
  ['teams/:teamId/players/:playerId/edit', 'Player not found'],
  ['teams/:teamId/attendance/:sessionId', 'Session not found'],
])('offline and with nothing in the team, %s says so', async (path, words) => {
  const team = new TeamBuilder({}, []);
  await launch({ team, link: linkTo(path, { teamId: team.id }) });
  await shown(words);
});

test.each([
  ['games/:gameId', 'Summary'],
  ['games/:gameId/edit', 'Opponent'],
  ['games/:gameId/track', 'Start point'],
  ['games/:gameId/plays', 'vs Ironwood'],
  ['teams/:teamId/stats', 'Holds'],
  ['teams/:teamId/players/:playerId', 'Goals'],
  ['teams/:teamId/attendance', 'Ana'],
  ['teams/:teamId/new-session', 'Ana'],
])('%s waits for slow storage, shows its failure, and opens on Retry', async (path, words) => {
  const team = new TeamBuilder();
  const game = team.game(['O A>B goal:B>C']);
  team.records.sessions.push({
    ...team.stamp(),
    date: '2026-06-01',
    type: 'practice',
    note: '',
    createdAt: 0,
  });
  let giveUp;
  let trouble = new Promise((_, reject) => (giveUp = reject));
  const slowDown = ({ storage }) => {
    for (const name of ['getItem', 'multiGet']) {
      const read = storage[name];
      storage[name] = (keys) => (/(ledger|stats)\/(game|attendance)/.test(keys) && trouble) || read(keys);
    }
  };
  const link = linkTo(path, { teamId: team.id, gameId: game.id, playerId: team.idOf('A') });
  await launch({ team, link, beforeStart: slowDown });
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();

  await act(async () => giveUp(new Error('Disk error')));
  await shown('Could not open this');
  trouble = null;
  await tap('Retry');
  await shown(words);
});
