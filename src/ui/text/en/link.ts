export const link = { syncOff: 'Sync off' } as const;
