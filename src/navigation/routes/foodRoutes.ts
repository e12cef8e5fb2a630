export const foodTabs = {};

export const foodScreens = {};
