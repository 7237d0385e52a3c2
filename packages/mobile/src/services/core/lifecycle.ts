// Starts the services at launch, and stops them while all data is replaced.

interface LifecycleHooks {
  /** At launch, and again after the data was deleted or restored. */
  start?(): void | Promise<unknown>;
  /** Before the data is replaced. */
  stop?(): void | Promise<unknown>;
  /** After it was replaced: remove what the old data left outside the database. */
  forget?(): void | Promise<unknown>;
}

export function createLifecycle(report: (error: unknown) => void) {
  const all: LifecycleHooks[] = [];

  async function run(phase: keyof LifecycleHooks) {
    // One failing feature must not keep the alarms from starting.
    for (const hooks of all)
      await Promise.resolve().then(hooks[phase]).catch(report);
  }

  return {
    add(hooks: LifecycleHooks): void {
      all.push(hooks);
    },
    start: () => run('start'),
    async replaceData(replace: () => Promise<void>): Promise<void> {
      await run('stop');
      try {
        await replace();
        await run('forget');
      } finally {
        await run('start');
      }
    },
  };
}
