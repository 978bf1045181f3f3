/** A problem that the operator can put right. The command line prints its message and no stack. */
export class OperatorError extends Error {}
