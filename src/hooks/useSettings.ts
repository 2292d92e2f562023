import { useDevice, useDeviceValue } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import type { Haptics } from '../services/platform';
import type { Settings } from '../types/settings';

export function useSettings(): Settings {
  return useDeviceValue('settings');
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const device = useDevice();
  return (changes) => device.update({ settings: { ...device.state.settings, ...changes } });
}

export function useHaptics(): Haptics['play'] {
  const { haptics } = useServices();
  const isOn = useSettings().haptics;
  return (feel) => {
    if (isOn) haptics.play(feel);
  };
}
