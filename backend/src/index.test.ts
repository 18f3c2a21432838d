import functions from './index';

const CPU_QUOTA = 20;
const MEMORY_QUOTA_MIB = 40 * 1024;
const DEFAULT_MEMORY_MIB = 256;
/** What the Firebase CLI deploys for `cpu: 'gcf_gen1'`. */
const FIRST_GENERATION_CPU_BY_MEMORY_MIB = { 256: 0.1666, 512: 0.3333, 1024: 0.5833 };

// The Firebase CLI reads the same manifest. An option that is not set is an object there.
const INSTANCES = Object.entries(functions).map(([name, { __endpoint: endpoint }]) => {
  const memoryMiB = Number(endpoint.availableMemoryMb) || DEFAULT_MEMORY_MIB;
  return {
    name,
    memoryMiB,
    cpu: endpoint.cpu === 'gcf_gen1' ? FIRST_GENERATION_CPU_BY_MEMORY_MIB[memoryMiB] : endpoint.cpu,
    concurrency: Number(endpoint.concurrency),
    maxInstances: endpoint.maxInstances,
  };
});

function sumInstances(resource) {
  return INSTANCES.reduce((total, instance) => total + instance[resource], 0);
}

it("fits one instance of every function into a new project's CPU quota", () => {
  expect(sumInstances('cpu')).toBeLessThanOrEqual(CPU_QUOTA);
});

it("fits one instance of every function into a new project's memory quota", () => {
  expect(sumInstances('memoryMiB')).toBeLessThanOrEqual(MEMORY_QUOTA_MIB);
});

it('lets no function scale past the CPU quota', () => {
  expect(INSTANCES.filter(({ cpu, maxInstances }) => !(cpu * maxInstances <= CPU_QUOTA))).toEqual(
    [],
  );
});

it('sets no concurrency for a fractional CPU, which the deployment refuses', () => {
  expect(INSTANCES.filter(({ cpu, concurrency }) => cpu < 1 && concurrency > 1)).toEqual([]);
});
