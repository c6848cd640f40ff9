/** Owns the resources of one call, so that closing it releases all of them exactly once. */
export class CallScope {
  private cleanups: (() => void)[] | null = [];

  get isClosed(): boolean {
    return this.cleanups === null;
  }

  /** Runs `cleanup` on close, or at once for a resource that arrives after the close. */
  addCleanup(cleanup: () => void): void {
    if (this.cleanups) this.cleanups.push(cleanup);
    else cleanup();
  }

  close(): void {
    const cleanups = this.cleanups ?? [];
    this.cleanups = null;
    for (const cleanup of cleanups) cleanup();
  }
}
