export const jury = {};
