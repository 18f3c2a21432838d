/**
 * A deployment starts an instance of every function, and a new project's Cloud Run quota is 20
 * vCPUs. So by default a function has a sixth of a vCPU, with which an instance serves one request
 * at a time. `maxInstances` bounds the bill.
 */
export const DEFAULT_FUNCTION_OPTIONS = { cpu: 'gcf_gen1', maxInstances: 20 } as const;

/**
 * For a function on the path of every message or start. An instance serves up to 80 requests at
 * once.
 */
export const FULL_CPU_OPTIONS = { cpu: 1, maxInstances: 10 } as const;
