// expo-localization would also load the browser's number formats, which `formatNumber` puts off.
export const preferredLanguages = (): readonly string[] => navigator.languages;
