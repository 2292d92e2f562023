import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { pageStyles } from './layout';

/** Longer than the gap in a double tap, shorter than it takes to read a new screen. */
const SHIELD_MS = 400;

const TapShieldContext = createContext<() => void>(() => undefined);

/** Call it with a tap that replaces the screen, so that the second half of a double tap presses nothing. */
export function useTapShield(): () => void {
  return useContext(TapShieldContext);
}

export function TapShieldProvider({ children }: { children: ReactNode }): ReactElement {
  const [isRaised, setRaised] = useState(false);
  const raise = useCallback(() => setRaised(true), []);

  useEffect(() => {
    if (!isRaised) return undefined;
    const timer = setTimeout(() => setRaised(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [isRaised]);

  return (
    <TapShieldContext value={raise}>
      {children}
      <View
        testID="tap-shield"
        style={[pageStyles.sealed, !isRaised && pageStyles.untouchable]}
        onStartShouldSetResponder={() => true}
      />
    </TapShieldContext>
  );
}
