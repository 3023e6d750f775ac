/** Crashlytics has no web SDK, so the browser's console is the only record. */
export function startCrashReports(): void {}

export const reportError = (error: unknown): void => console.error(error);
