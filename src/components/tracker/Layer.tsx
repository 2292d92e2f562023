import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Box, pageStyles } from '../ui';

/** Long enough for the tap that caused a change to be painted first. */
const CATCH_UP_MS = 150;

const styles = StyleSheet.create({ aside: { transform: [{ translateX: '-100%' }] } });

/** Inside a hidden layer, nothing that is itself hidden needs to catch up yet. */
const InViewContext = createContext(true);

interface LayerProps {
  isShown: boolean;
  children: ReactElement;
}

const Content = memo(
  function Content({ isShown, catchUps, children }: LayerProps & { catchUps: number }): ReactElement | null {
    return isShown || catchUps > 0 ? children : null;
  },
  (before, now) => !now.isShown && before.catchUps === now.catchUps,
);

/**
 * One of several faces that fill a parent which hides its overflow. A hidden one waits beside the parent and
 * catches up between taps, so a turnover, a score or Start point has only to show it.
 */
export function Layer({ isShown, children }: LayerProps): ReactElement {
  const isParentInView = useContext(InViewContext);
  const [catchUps, setCatchUps] = useState(0);
  // Leaving a browser's tab order restyles every element, so that too waits until the tap is painted.
  const [isInert, setInert] = useState(false);
  if (isShown && isInert) setInert(false);

  useEffect(() => {
    if (isShown || !isParentInView) return undefined;
    const catchUp = (): void => {
      setCatchUps((count) => count + 1);
      setInert(true);
    };
    const timer = setTimeout(() => startTransition(catchUp), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [isShown, isParentInView, children]);

  return (
    <Box
      gap="xs"
      justifyContent="center"
      style={[pageStyles.sealed, pageStyles.movable, !isShown && styles.aside]}
      aria-hidden={!isShown}
      collapsable={false}
      {...Platform.select({ web: { inert: isInert } })}
    >
      <InViewContext value={isShown}>
        <Content isShown={isShown} catchUps={catchUps}>
          {children}
        </Content>
      </InViewContext>
    </Box>
  );
}
