/** Owns the resources of one call, so that closing it releases all of them exactly once. */
export class CallScope {
  private cleanups: (() => void)[] | null = [];

  get isClosed(): boolean {
    return this.cleanups === null;
  }

  /** Runs `cleanup` in `releaseResources`, or at once if that has already run. */
  addCleanup(cleanup: () => void): void {
    if (this.cleanups) this.cleanups.push(cleanup);
    else cleanup();
  }

  releaseResources(): void {
    const cleanups = this.cleanups ?? [];
    this.cleanups = null;
    for (const cleanup of cleanups) cleanup();
  }
}
