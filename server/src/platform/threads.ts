import { Worker } from 'node:worker_threads';

/** Runs the module of that name, which lies beside the caller's, in a thread of its own. */
export function startThread(name: string, callerUrl: string, workerData?: unknown): Worker {
  // The bundle has each worker as an entry of its own. The tests and benchmarks run the source.
  if (!callerUrl.endsWith('.ts'))
    return new Worker(new URL(`${name}.js`, callerUrl), { workerData });
  const file = JSON.stringify(new URL(`${name}.ts`, callerUrl));
  const load = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${file}, ${file}))`;
  return new Worker(load, { workerData, eval: true });
}
