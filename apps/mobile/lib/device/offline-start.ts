/** A phone app is installed whole, so there is nothing to prepare. */
export function prepareOfflineStart(): void {}
