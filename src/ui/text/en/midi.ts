export const midi = {} as const;
