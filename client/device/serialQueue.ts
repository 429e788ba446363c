/** Runs a device's slow calls one after another, so that an undo never overtakes what it undoes. */
export function createSerialQueue(): (task: () => Promise<unknown>) => Promise<unknown> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => (last = last.then(task).catch(console.warn));
}
