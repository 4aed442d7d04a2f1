// Runs `job` on each item, a few at a time, taking them off the front of `queue`. Items may be added meanwhile.
export async function workThrough(queue, atOnce, job) {
  async function work() {
    while (queue.length) await job(queue.shift());
  }
  while (queue.length) await Promise.all(Array.from({ length: atOnce }, work));
}
