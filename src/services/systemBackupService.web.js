// Nothing backs a browser up.
export const systemBackupService = null;
