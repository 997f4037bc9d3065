/** Recurring work. A job never overlaps itself, and a failed run is logged and tried again. */
export function createJobs(log) {
  const jobs = [];

  function run(job) {
    job.running ??= Promise.resolve()
      .then(job.work)
      .catch((error) => log.error(`${job.name} failed: ${error.message}`))
      .finally(() => (job.running = null));
    return job.running;
  }

  return {
    /** A long job should look at this between its steps. */
    isStopping: false,

    every(intervalMs, name, work) {
      const job = { name, work, running: null };
      job.timer = setInterval(run, intervalMs, job).unref();
      jobs.push(job);
    },

    /** Runs every job now, in the order that they were added. */
    async runAll() {
      for (const job of jobs) {
        await job.running;
        await run(job);
      }
    },

    async stop() {
      this.isStopping = true;
      for (const job of jobs) clearInterval(job.timer);
      await Promise.all(jobs.map((job) => job.running));
    },
  };
}
