export const plannerScreens = {};
