/** Runs a command's body. A failure prints its message alone and exits 1. */
export function runCommand(body: () => unknown): void {
  Promise.resolve()
    .then(body)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
