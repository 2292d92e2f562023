import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

// A browser may refuse the lock. The library's own hook then throws when it unmounts.
const ignore = (): void => undefined;

export function useStayAwake(): void {
  const { connectivity } = useServices();
  useEffect(() => {
    const activate = (): void => void activateKeepAwakeAsync().catch(ignore);
    activate();
    // A browser also drops the lock whenever the page is hidden.
    const unsubscribe = connectivity.watchForeground((isForeground) => isForeground && activate());
    return () => {
      unsubscribe();
      deactivateKeepAwake().catch(ignore);
    };
  }, [connectivity]);
}
