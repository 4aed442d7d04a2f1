// Rejects if `job` has not settled in time. The job itself goes on.
export function withTimeout(clock, ms, job) {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => reject(new Error('Timed out')));
    job().then(resolve, reject).finally(cancel);
  });
}
