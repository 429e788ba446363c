export const band = {
  title: 'U poređenju s gradom',
  getting_started: {
    name: 'Na početku',
    hint: 'Još nekoliko vreća i stići ćete većinu domaćinstava.',
  },
  on_par: {
    name: 'U prosjeku',
    hint: 'Reciklirate otprilike kao većina domaćinstava.',
  },
  leading: {
    name: 'Među vodećima',
    hint: 'Reciklirate češće od većine domaćinstava.',
  },
  unknown: {
    name: 'Nešto novo',
    hint: 'Ažurirajte aplikaciju da vidite poređenje.',
  },
};
