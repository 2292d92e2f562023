import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, View } from 'react-native';
import { pageStyles } from './layout';

const OpenSheetsContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** A phone ignores `aria-modal` on a view, so the screens behind a sheet are hidden from its screen reader. */
export function useCoverScreens(): void {
  const setOpenSheets = useContext(OpenSheetsContext);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    setOpenSheets((count) => count + 1);
    return () => setOpenSheets((count) => count - 1);
  }, [setOpenSheets]);
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <OpenSheetsContext value={setOpenSheets}>
      <BottomSheetModalProvider>
        <View style={pageStyles.fill} aria-hidden={openSheets > 0} collapsable={false}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}
