/** A failure that whoever runs the server can mend. Its message says how, and needs no stack. */
export class OperatorError extends Error {}
