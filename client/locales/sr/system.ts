export const system = {
  shortName: 'Reciklaža',
  whyLocation: 'Vaša lokacija se koristi samo na ovom telefonu, da se pronađe najbliži kontejner.',
  whyMotion: 'Dio aplikacije koji određuje lokaciju može da očitava kretanje, ali aplikacija to nikad ne traži.',
};
