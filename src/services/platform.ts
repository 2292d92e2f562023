export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. Only single writes are atomic on every platform. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Runs `task` once after `ms`, unless cancelled through the result. */
  after(ms: number, task: () => void): Unsubscribe;
}

export interface Connectivity {
  /** Reports the present state, then each change. */
  watchOnline(listener: (online: boolean) => void): Unsubscribe;
  /** Reports each move of the app to the foreground (true) or the background (false). */
  watchForeground(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  play(feel: 'tap' | 'score'): void;
}

export interface PickedFile {
  /** In bytes, known before the file is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'image/png';
  content: string | Uint8Array;
}

export interface Sharing {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet, or downloads the file in a browser. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** Browser tabs share one storage and would overwrite each other's work, so only the latest may run. */
export interface WindowLock {
  claim(onLost: () => void): Unsubscribe;
  /** Starts this tab afresh, from what the other one stored. */
  reclaim(): void;
}
