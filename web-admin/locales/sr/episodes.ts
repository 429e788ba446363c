export const episodes = {
  hint: 'Kratke lekcije u aplikaciji, svaka sa slikama i kvizom.',
  add: 'Dodaj epizodu',
  edit: 'Uredi epizodu',
  removal: 'Nestaje iz aplikacije. Bodovi osvojeni na njenom kvizu ostaju.',
  restore: 'Ponovo se prikazuje u aplikaciji.',
  episode: 'Epizoda',
  title: 'Naslov',
  minutes: 'Minuta',
  slides: 'Slajdovi',
  questions: 'Pitanja',
  quiz: 'Kviz',
  inApp: 'U aplikaciji',
  text: 'Tekst',
  question: 'Pitanje',
  answer: 'Odgovor',
  isRight: 'Ovo je tačan odgovor',
  markRight: 'Označite tačan odgovor.',
  parts: {
    slide: {
      name: 'slajd {{number}}',
      add: 'Dodaj slajd',
    },
    question: {
      name: 'pitanje {{number}}',
      add: 'Dodaj pitanje',
    },
    answer: {
      name: 'odgovor {{number}}',
      add: 'Dodaj odgovor',
    },
  },
  moveUp: 'Pomjeri gore',
  remove: 'Ukloni',
  pictures: {
    en: 'Slika',
    sr: 'Slika za naš jezik, ako se razlikuje',
  },
  pictureLimits: 'PNG, JPEG, WEBP, do {{megabytes}} megabajta',
  uploading: 'Slanje…',
  removePicture: 'Ukloni sliku',
  picture: {
    errors: {
      bad_request: 'Datoteka nije slika podržane vrste.',
      too_large: 'Slika je prevelika. Smanjite je, pa je izaberite ponovo.',
    },
  },
};
