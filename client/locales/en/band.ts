export const band = {
  title: 'Compared with the city',
  getting_started: {
    name: 'Getting started',
    hint: 'A few more bags will bring you level with most households.',
  },
  on_par: {
    name: 'On par',
    hint: 'You recycle about as often as most households.',
  },
  leading: {
    name: 'Leading',
    hint: 'You recycle more often than most households.',
  },
  unknown: {
    name: 'Something new',
    hint: 'Update the app to see how you compare.',
  },
};
