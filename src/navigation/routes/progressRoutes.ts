export const progressTabs = {};

export const progressScreens = {};
