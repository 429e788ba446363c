// What the phone itself shows of the app: under its icon, and when it asks for a permission.
export const system = {
  shortName: 'Recycling',
  whyLocation: 'Your location is used on this phone alone, to find the nearest bin.',
  whyMotion: 'The part of the app that finds your location can read motion, but the app never asks it to.',
};
