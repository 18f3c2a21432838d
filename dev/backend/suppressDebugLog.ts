/**
 * firebase-functions writes a JSON line of severity DEBUG for each callable request, and has no log
 * level. The emulator prints every line of a function's standard output.
 */
export function suppressDebugLog(): void {
  const write = process.stdout.write.bind(process.stdout);
  process.stdout.write = ((...args: Parameters<typeof write>) =>
    String(args[0]).includes('"severity":"DEBUG"') || write(...args)) as typeof write;
}
