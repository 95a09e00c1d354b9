export const counsel = {};
