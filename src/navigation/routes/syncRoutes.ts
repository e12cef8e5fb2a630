export const syncScreens = {};
