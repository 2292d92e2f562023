import type { Services } from '../services';
import type { KeyValueStorage, Unsubscribe } from '../services/platform';
import { Store } from '../store/store';
import { withDeadline } from '../sync/deadline';
import { Sync } from '../sync/sync';
import type { User } from '../types/account';
import type { CallInput } from '../types/calls';

interface SealableStorage extends KeyValueStorage {
  /** From here on keys can be removed but not written, whatever timer or reply is still to come. */
  seal(): void;
}

function sealable(storage: KeyValueStorage): SealableStorage {
  let isSealed = false;
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) => (isSealed ? Promise.resolve() : storage.setItem(key, value)),
    removeItem: (key) => storage.removeItem(key),
    seal: () => void (isSealed = true),
  };
}

/** One user's store and sync on this device, from their opening to the account's deletion. */
export class Account {
  readonly sync: Sync;
  private isConnected = false;
  private isDeleting = false;
  private stopSync: Unsubscribe | null = null;
  private profileSaved: Promise<void> = Promise.resolve();

  private constructor(
    readonly store: Store,
    private readonly storage: SealableStorage,
    private readonly services: Services,
  ) {
    this.sync = new Sync(store, services);
  }

  static async open(services: Services, userId: string, deviceId: string): Promise<Account> {
    const { clock, newId } = services;
    const storage = sealable(services.storage);
    return new Account(await Store.open({ userId, deviceId, storage, clock, newId }), storage, services);
  }

  /** Only a sign-in shows that the user exists. At a launch, this could restore a profile that was deleted elsewhere. */
  saveProfile(user: User): void {
    if (!this.isDeleting) this.profileSaved = this.services.cloud.saveUser(user).catch(() => undefined);
  }

  /** Syncs until the result is called. The sign-in service must know the user for that long. */
  connect(): Unsubscribe {
    this.isConnected = true;
    this.adjustSync();
    return () => {
      this.isConnected = false;
      this.adjustSync();
    };
  }

  /** Deletes the account from the server and then from the device. If the server does not, sync carries on. */
  async delete(input: CallInput<'deleteAccount'>): Promise<void> {
    const { clock, server } = this.services;
    this.isDeleting = true;
    this.adjustSync();
    try {
      // A token outlives its user, so a profile that was still on its way would come back after the deletion.
      await withDeadline(clock, this.profileSaved);
      await server.call('deleteAccount', input);
    } catch (error) {
      this.isDeleting = false;
      this.adjustSync();
      throw error;
    }
    this.storage.seal();
    await this.store.erase();
  }

  private adjustSync(): void {
    this.stopSync?.();
    this.stopSync = this.isConnected && !this.isDeleting ? this.sync.start() : null;
  }
}
