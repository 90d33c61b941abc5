import type { Logger } from './logger';

export interface Job {
  /** Resolves once a run that began after this call has nothing more to do. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs now and at each interval, one run at a time. A run repeats `step` while it says true. */
export function repeat(
  name: string,
  everyMs: number,
  logger: Logger,
  step: () => Promise<boolean | void>,
): Job {
  let isStopped = false;
  let isFailing = false;
  let latestRun = Promise.resolve();
  let isQueued = false;

  async function work(): Promise<void> {
    isQueued = false;
    try {
      for (let isMoreLeft = true; isMoreLeft && !isStopped;) isMoreLeft = (await step()) === true;
      isFailing = false;
    } catch (err) {
      if (!isFailing) logger.warn({ err, job: name }, 'a job failed, and will keep trying');
      isFailing = true;
    }
  }

  function run(): Promise<void> {
    if (!isQueued) latestRun = latestRun.then(work);
    isQueued = true;
    return latestRun;
  }

  const timer = setInterval(() => void run(), everyMs);
  void run();
  return {
    run,
    stop() {
      isStopped = true;
      clearInterval(timer);
      return latestRun;
    },
  };
}

export function together(jobs: Job[]): Job {
  return {
    run: async () => void (await Promise.all(jobs.map((job) => job.run()))),
    stop: async () => void (await Promise.all(jobs.map((job) => job.stop()))),
  };
}
