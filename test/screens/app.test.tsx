import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { StyleSheet, Linking } from 'react-native';
import { TeamRow } from '../../src/components/teams/TeamRow';
import { pointsTo, TeamBuilder } from '../support/builders';
import { launch, layOut, shown, tap } from './launch';

jest.mock('../../src/components/teams/TeamRow', () => ({ TeamRow: jest.fn() }));

const { TeamRow: RealTeamRow } = jest.requireActual('../../src/components/teams/TeamRow');
beforeEach(() => TeamRow.mockImplementation(RealTeamRow));

/** The library's mock draws a sheet inside its screen, which Android hides from TalkBack meanwhile. */
const IN_SHEET = { includeHiddenElements: true };

test('sign-in renders and leads to creating an account', async () => {
  await launch({ isSignedIn: false });
  await tap(/^Create/);
  expect(await screen.findByLabelText(/name/i)).toBeOnTheScreen();
});

test('the team’s screens render', async () => {
  await launch();
  await tap('Riverside, Owner', 'Team stats');
  await shown('Leaders');
  await tap('Back', 'Attendance', /^(New session|Take attendance)/);
  await shown('Noah');
  await tap('Back', 'Back', /^3.*Cleo/);
  await shown('Catches from most');
  await tap('Back', 'Back', 'Settings', 'Sunlight');
  await shown('Auto-upload');
  await tap('Games', 'New game');
  await shown('First pull');
});

test('a game is tracked to its recap and its plays, with the screen awake and haptics on', async () => {
  const { haptics } = await launch();
  await tap(/^vs Ironwood/, 'Block, 4 Dan', '1 Ana', '2 Ben');
  await shown('Ana to Ben');
  await tap('Goal, 5 Eve');
  await shown('Top performers');
  await tap('Plays');
  layOut();
  await tap('Goal: Ben to Cleo');
  expect(screen.getByText('Edit play', IN_SHEET)).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(haptics.play.mock.calls.flat()).toEqual(['tap', 'tap', 'tap', 'score']);
});

test('a pull timer that was left running does not come back with Undo', async () => {
  await launch();
  await tap(/^vs Ironwood/, 'Pull', 'They turned it');
  await waitFor(() =>
    expect(screen.queryByLabelText('Brick', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  await tap('Undo');
  expect(screen.getByLabelText('Puller')).toBeOnTheScreen();
});

test.each([
  ['phone', 1],
  ['other-phone', 0],
])('the cap is offered only where the game is tracked: by %s', async (trackerId, offers) => {
  const team = new TeamBuilder();
  const { id } = team.game(pointsTo(2, 1), { trackerId });
  await launch({ team, link: `games/${id}` });
  await tap('Game menu');
  expect(screen.getByText('End game', IN_SHEET)).toBeOnTheScreen();
  expect(screen.queryAllByText('Play to a cap', IN_SHEET)).toHaveLength(offers);
});

test('at the largest text size, what a tracker button says still fits its 64 pt; haptics can be off', async () => {
  const { haptics } = await launch({ haptics: false });
  await tap(/^vs Ironwood/, 'They turned it', '1 Ana');
  const tallest = ({ props }) => {
    const { lineHeight, fontSize } = StyleSheet.flatten(props.style);
    const scale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
    return (lineHeight ?? fontSize) * scale * (props.numberOfLines ?? 1);
  };
  const heights = ['2 Ben', 'Goal, 2 Ben', 'They turned it', 'Their Callahan', 'Undo'].map((label) =>
    screen
      .getByLabelText(label)
      .findAll(
        (node) =>
          node.type === 'Text' && !node.props.accessibilityElementsHidden && !node.props['aria-hidden'],
      )
      .reduce((total, text) => total + tallest(text), 0),
  );
  expect(Math.min(...heights)).toBeGreaterThan(0);
  expect(Math.max(...heights)).toBeLessThanOrEqual(60);
  expect(haptics.play).not.toHaveBeenCalled();
});

test('a screen that crashes offers to try again, and loses nothing', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch();
  await tap(/^vs Ironwood/, 'They scored');
  TeamRow.mockImplementation(() => {
    throw new Error('A bug');
  });
  await tap('Back');
  await shown('Something went wrong');
  TeamRow.mockImplementation(RealTeamRow);
  await tap('Try again');
  await shown('2–2');
  logged.mockRestore();
});

test('Settings opens the privacy policy that the build names', async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://brickmark.test/privacy';
  await launch({ link: 'settings' });
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://brickmark.test/privacy');
});
