/** A fault in a geo pack, named by its file so that the operator can mend it. */
export class PackError extends Error {
  constructor(file: string, cause: string) {
    super(`${file}: ${cause}`);
  }
}

/** Runs a step that reads `file`, and blames the file if it throws. */
export async function reading<Result>(
  file: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new PackError(file, code === 'ENOENT' ? 'is missing' : message);
  }
}
