export const settings = {
  title: 'Podešavanja',
  account: 'Nalog',
  language: 'Jezik',
  notifications: 'Obavještenja',
  notificationsHint: 'Kad kontejner potvrdi i prije isteka koda',
  notificationsBlocked: 'Još nisu dozvoljena u podešavanjima uređaja',
  signOut: 'Odjavi se',
  signOutQuestion: 'Odjaviti se s ovog telefona?',
  signOutWarning: 'Kodovi sačuvani na telefonu se brišu. Domaćinstvo zadržava svoje kodove i bodove.',
  stay: 'Ostani',
};
