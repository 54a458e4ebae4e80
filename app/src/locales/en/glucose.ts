export const glucose = {} as const;
