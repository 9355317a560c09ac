import type { Backend } from '../backend/backend';
import type { CrashReporter, TokenStore } from '../device/platform';
import type { KeyValueStorage } from '../storage/keyValueStorage';

export type SessionDependencies = {
  backend: Backend;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  createId(): string;
  getNow(): Date;
  /** Defers sending an edit until the screen has shown it. */
  runAfterPaint(task: () => void): void;
  /** Deletes what the user has on the device outside `storage`, when they sign out. */
  deleteUserFiles(userId: string): Promise<void>;
  /** Clears the caches and privacy choices, which the device's next user must not inherit. */
  resetSharedState(): Promise<void>;
};
