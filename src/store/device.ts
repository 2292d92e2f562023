import { z } from 'zod';
import type { Clock, KeyValueStorage } from '../services/platform';
import { userSchema } from '../types/account';
import { idField } from '../types/fields';
import { DEFAULT_SETTINGS, settingsSchema } from '../types/settings';
import { Emitter } from '../utils/emitter';
import { Vault } from './vault';

const NAME = 'state';

const deviceStateSchema = z.object({
  deviceId: idField,
  settings: settingsSchema,
  /** Who the app opens as, without asking the network. */
  lastUser: userSchema.nullable(),
  /** Where this device had a sign-in link sent, until the next sign-in or sign-out. */
  linkEmail: z.string().nullable(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

/** What the device keeps whoever is signed in. */
export class DeviceStore extends Emitter {
  private constructor(
    private readonly vault: Vault,
    public state: DeviceState,
  ) {
    super();
  }

  static async open(storage: KeyValueStorage, clock: Clock, newId: () => string): Promise<DeviceStore> {
    const vault = new Vault(storage, clock, 'device');
    const stored = await vault.read(NAME, (data) => deviceStateSchema.parse(data));
    if (stored) return new DeviceStore(vault, stored);
    const first = { deviceId: newId(), settings: DEFAULT_SETTINGS, lastUser: null, linkEmail: null };
    const device = new DeviceStore(vault, first);
    device.update(first);
    return device;
  }

  update(changes: Partial<DeviceState>): void {
    const state = { ...this.state, ...changes };
    this.state = state;
    this.vault.write(NAME, () => JSON.stringify(state));
    this.emit();
  }
}
