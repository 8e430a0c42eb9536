import 'expo';

// Fetches a lazy file's shared parts with it, by the table that scripts/split-shared-code.ts writes.
const page = globalThis as unknown as {
  sharedCode?: { addresses: string[]; needs: Record<string, number[]> };
  __loadBundleAsync: (address: string) => Promise<unknown>;
};

const loadOne = page.__loadBundleAsync;
page.__loadBundleAsync = (address) => {
  const parts =
    page.sharedCode?.needs[address]?.flatMap((index) => page.sharedCode?.addresses[index] ?? []) ??
    [];
  // A file that was wholly shared is gone, and its parts stand for it.
  const files = address.includes('/__common-') ? parts : [...parts, address];
  return Promise.all(files.map((file) => loadOne(file)));
};
