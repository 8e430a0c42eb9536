/** A closed page cannot be woken without a push vendor. */
export function fetchMessagesInBackground(): void {}
