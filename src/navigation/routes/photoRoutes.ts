export const photoTabs = {};

export const photoScreens = {};
