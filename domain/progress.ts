/** Receives the completed fraction, from 0 to 1. Awaiting it lets the screen update. */
export type ReportProgress = (fraction: number) => Promise<void>;
