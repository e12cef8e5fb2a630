export const planTabs = {};

export const planScreens = {};
