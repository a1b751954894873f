// Crashlytics has no browser version. React writes caught errors to the console.

export function startCrashReports() {}

export function reportCrash() {}
