import { useTapShield } from '../../components/ui';
import { useHaptics } from '../../hooks/useSettings';

interface Feedback {
  tap: () => void;
  /** For a tap that replaces the buttons under the thumb. */
  turnPage: () => void;
  score: () => void;
}

export function useFeedback(): Feedback {
  const play = useHaptics();
  const raiseShield = useTapShield();
  const shielded = (feel: 'tap' | 'score') => (): void => {
    play(feel);
    raiseShield();
  };
  return { tap: () => play('tap'), turnPage: shielded('tap'), score: shielded('score') };
}
