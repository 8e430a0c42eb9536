/** A reason, fit to print on its own, why a command cannot run. */
export class StartError extends Error {}
