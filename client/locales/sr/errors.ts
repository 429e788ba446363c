export const errors = {
  waitMinutes_one: 'Previše pokušaja. Pokušajte ponovo za {{count}} minut.',
  waitMinutes_few: 'Previše pokušaja. Pokušajte ponovo za {{count}} minuta.',
  waitMinutes_other: 'Previše pokušaja. Pokušajte ponovo za {{count}} minuta.',
  waitHours_one: 'Previše pokušaja. Pokušajte ponovo za {{count}} sat.',
  waitHours_few: 'Previše pokušaja. Pokušajte ponovo za {{count}} sata.',
  waitHours_other: 'Previše pokušaja. Pokušajte ponovo za {{count}} sati.',
  words: {
    unreachable: 'Server se ne javlja. Provjerite vezu i pokušajte ponovo.',
    internal: 'Nešto nije u redu. Pokušajte ponovo.',
    invalid_passcode: 'Kod nije važeći. Poslati novi?',
    mail_unavailable: 'Slanje pristupnog koda nije uspjelo. Pokušajte ponovo.',
    rate_limited: 'Previše pokušaja. Pokušajte kasnije.',
    not_found: 'Ovo više ne postoji.',
    out_of_stock: 'Nema na stanju: posljednji primjerak je upravo preuzet. Bodovi nisu potrošeni.',
    insufficient_points: 'Domaćinstvo više nema dovoljno bodova za ovo.',
    household_full: 'To domaćinstvo je popunjeno: ima {{members}} članova.',
    code_limit:
      'Dostignut je limit: domaćinstvo već ima {{activeCodes}} aktivnih kodova. Prvo iskoristite ili otkažite jedan.',
    daily_code_limit: 'Domaćinstvo je napravilo {{codesPerDay}} kodova u jednom danu, što je najviše. Pokušajte sutra.',
    codes_paused: 'Grad je privremeno zaustavio nove kodove za vaše domaćinstvo. Javite se komunalnoj službi.',
  },
};
