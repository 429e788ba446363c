export const errors = {
  waitMinutes_one: 'Previše pokušaja. Pokušajte ponovo za {{count}} minut.',
  waitMinutes_few: 'Previše pokušaja. Pokušajte ponovo za {{count}} minuta.',
  waitMinutes_other: 'Previše pokušaja. Pokušajte ponovo za {{count}} minuta.',
  waitHours_one: 'Previše pokušaja. Pokušajte ponovo za {{count}} sat.',
  waitHours_few: 'Previše pokušaja. Pokušajte ponovo za {{count}} sata.',
  waitHours_other: 'Previše pokušaja. Pokušajte ponovo za {{count}} sati.',
  contact: 'Kontakt: {{ways}}',
  codes: {
    bad_address: 'Na tu adresu se ne može poslati poruka. Provjerite adresu.',
    no_answer: 'Server se ne javlja. Provjerite vezu i pokušajte ponovo.',
    internal: 'Nešto nije u redu. Pokušajte ponovo.',
    app_too_old: 'Ažurirajte aplikaciju da biste ovo vidjeli.',
    invalid_passcode: 'Kod nije važeći. Poslati novi?',
    mail_unavailable: 'Pristupni kod nije poslat. Pokušajte ponovo, a ako se ponovi, javite gradu.',
    rate_limited: 'Previše pokušaja. Pokušajte kasnije.',
    not_found: 'Ovo više ne postoji.',
    out_of_stock: 'Nema na stanju: posljednji primjerak je upravo preuzet. Bodovi nisu potrošeni.',
    cost_changed: 'Cijena je upravo promijenjena. Bodovi nisu potrošeni. Provjerite je prije ponovne potvrde.',
    reward_changed: 'Nagrada je upravo izmijenjena. Bodovi nisu potrošeni. Pročitajte je ponovo prije potvrde.',
    quiz_changed: 'Ovaj kviz je izmijenjen. Vratite se, pa ga otvorite ponovo.',
    insufficient_points: 'Domaćinstvo više nema dovoljno bodova za ovo.',
    owner_only: 'Ovo može samo vlasnik domaćinstva.',
    owner_cannot_leave: 'Sada ste vlasnik ovog domaćinstva. Predajte ga prije nego što ga napustite.',
    owner_has_members: 'Domaćinstvo ima još članova. Izaberite šta će biti s njim.',
    household_full: 'To domaćinstvo je popunjeno: ima {{members}} članova.',
    reward_limit:
      'Domaćinstvo je ovu nagradu već uzelo onoliko puta koliko partner dozvoljava u {{rewardLimitDays}} dana.',
    bags_needed:
      'Prvo donesite još vreća. Domaćinstvo može potrošiti najviše dvostruko od onoga što su donijele vreće.',
    codes_paused:
      'Grad je privremeno zaustavio nove kodove i nagrade za ovo domaćinstvo, ili za ono koje je njegov osnivač vodio u prethodnih 30 dana. To traje dok grad ne odluči drugačije. Javite se komunalnoj službi.',
  },
};
