/** Collects jobs, and runs each of them once, all together, this long after the first. */
export function createPostponer(delay: number): (job: () => void) => void {
  const jobs = new Set<() => void>();
  function runAll(): void {
    const due = [...jobs];
    jobs.clear();
    for (const job of due) job();
  }
  return (job) => {
    if (jobs.size === 0) setTimeout(runAll, delay);
    jobs.add(job);
  };
}
