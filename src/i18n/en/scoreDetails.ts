export const scoreDetails = {} as const;
