/** What the window that holds the lock does when another wants it. */
export interface LockHolder {
  /** True while starting up or in the middle of a transfer, when the lock is not handed over. */
  isBusy(): boolean;
  /** The lock is lost: close the database, let go of the unit and say so. The other window waits for this. */
  onLost(): Promise<void>;
}

/** Lets one window at a time use the database and the unit. Phones have one window, and hand in null. */
export interface WindowLock {
  /** Takes the lock if it is free. False when another window has it. */
  acquire(holder: LockHolder): Promise<boolean>;
  /** Asks the other window for the lock, and takes it from one that is frozen. False when that window is busy. */
  takeOver(holder: LockHolder): Promise<boolean>;
}
