const en = {
  title: 'Privacy in Recycling Rewards',
  draft: 'This is a model-written draft, for the city to check. It describes what the software does.',
  unnamedOperator: "the city's waste service",
  contact: 'You can reach the service at {{ways}}.',
  noContact: 'You can reach the service in person, at its office.',
  nightlyBackups:
    'A deleted account stays in the nightly backups until {{keptBackups}} later copies exist, which usually takes as many days. It stays in any other backup until the city discards that.',
  ownBackups: 'A deleted account stays in earlier backups until the city discards them.',
  sections: {
    who: {
      title: 'Who keeps your data',
      lines: [
        'The service is run by {{operator}}, which keeps the data on its server.',
        'You may ask questions, have something corrected or complain. {{contact}}',
      ],
    },
    what: {
      title: 'What is kept, and why',
      lines: [
        'Your e-mail address, to sign you in, and the name that your household sees.',
        'Your household: its name and members, its codes and who made each, and its points, streaks, badges and vouchers.',
        'Each bag that a bin scans or confirms: the bin, the time, the category and any weight. That is how points are earned, and how mistakes and cheating are found.',
        'Each bin that your household has said did not work, and when, until that bin next takes a bag.',
        'The episodes that you have watched and your quiz results, so that each quiz pays once.',
        "What the city's staff have done for your household or account, with their notes. Only staff read the notes.",
        'A salted hash of your mailbox, which is your address without any +tag. With it, one mailbox cannot collect points for many households or escape a pause.',
        'When each of your devices last used its sign-in, and counts of sign-in attempts by e-mail and network address. Those two addresses are counted as hashes.',
      ],
    },
    others: {
      title: 'Who else sees it',
      lines: [
        "Your household's members see your name and all that the household does, but not your address. Other households see nothing of yours.",
        "The city's operators can look up a household, with its members' addresses and its history.",
        'A partner sees the voucher that you show, and not who you are.',
        "The city's mail provider carries your passcodes.",
        'The app uses your location only if you allow it, and never sends it to the server. Whoever supplies the street map sees the area in view and your network address: `Apple` or Google on a phone, and on the web the map server that the city has chosen, if any.',
        'If the city has turned crash reports on, the app sends the technical details of a fault to its reporting service, without your name, address or codes.',
        'The app shows no advertising and does not track you.',
      ],
    },
    howLong: {
      title: 'For how long',
      lines: [
        'Your account stays until it is deleted, and so does a household with its history.',
        'A passcode works for {{passcodeMinutes}} minutes, and counts of attempts for a day at most. Both are then cleared.',
        'A sign-in ends {{signInDays}} days after its last use. The log of scans is cleared after {{scanDays}} days.',
        "Staff's notes are emptied after {{noteDays}} days.",
        'The app keeps a copy of your codes and lists on your device, so that it works with no signal. Signing out removes it.',
      ],
    },
    download: {
      title: 'Getting a copy',
      lines: [
        'In the app, open Settings and choose “Download my data”. If you have no household, the same choices are on the screen that sets one up.',
      ],
    },
    delete: {
      title: 'Deleting your account',
      lines: [
        'In the app or the web app, open Settings and choose “Delete account”. If you can no longer sign in, the service can delete it for you. {{contact}}',
        'Your address, name, sign-ins, watched episodes and quiz results are erased at once. A household that you leave behind keeps its points and history, with no link to you.',
        'A household that has no other member is erased with you.',
      ],
    },
    afterDeletion: {
      title: 'What stays after a deletion',
      lines: [
        'Counts of sign-in attempts stay for a day at most, under hashes of your e-mail and network address.',
        "The replies to staff's recent changes, such as the use of a voucher, stay encrypted for {{replyDays}} days.",
        'The salted hash of your mailbox stays for {{mailboxDays}} days after you last made a code or owned a paused household. For that time it still shows which household that was, unless the household is deleted too.',
        "A deleted household's scans stay in the log for up to {{scanDays}} days, and name nobody.",
        "Notes on a household that you left earlier, and staff's note on erasing your account, stay until they are {{noteDays}} days old.",
        'The log of what staff did for a deleted household stays for good, with no note and no link to it. So do the daily totals of its bags and vouchers.',
        '{{backups}}',
      ],
    },
  },
};

const sr: typeof en = {
  title: 'Privatnost u aplikaciji',
  draft: 'Ovo je nacrt koji je napisao jezički model i koji grad treba da provjeri. Opisuje šta softver radi.',
  unnamedOperator: 'gradska komunalna služba',
  contact: 'Službi se možete javiti na {{ways}}.',
  noContact: 'Službi se možete obratiti lično, u njenim prostorijama.',
  nightlyBackups:
    'Obrisan nalog ostaje u noćnim rezervnim kopijama dok ne nastane {{keptBackups}} novijih, što obično traje isto toliko dana. U svakoj drugoj kopiji ostaje dok je grad ne ukloni.',
  ownBackups: 'Obrisan nalog ostaje u ranijim rezervnim kopijama dok ih grad ne ukloni.',
  sections: {
    who: {
      title: 'Ko čuva vaše podatke',
      lines: [
        'Uslugu vodi {{operator}}, a podaci se čuvaju na serveru te službe.',
        'Možete postaviti pitanje, tražiti ispravku ili uložiti prigovor. {{contact}}',
      ],
    },
    what: {
      title: 'Šta se čuva i zašto',
      lines: [
        'Vaša adresa e-pošte, radi prijave, i ime koje vide vaši ukućani.',
        'Vaše domaćinstvo: naziv i članovi, kodovi i ko ih je napravio, te bodovi, nizovi, značke i vaučeri.',
        'Svaka vreća koju kontejner skenira ili potvrdi: kontejner, vrijeme, vrsta otpada i težina, ako je izmjerena. Tako se stiču bodovi i otkrivaju greške i prevare.',
        'Svaki kontejner za koji je vaše domaćinstvo javilo da ne radi, i kada, dok taj kontejner ponovo ne primi vreću.',
        'Epizode koje ste pogledali i rezultati kvizova, da bi svaki kviz donio bodove samo jednom.',
        'Šta su gradski službenici uradili za vaše domaćinstvo ili nalog, uz njihove bilješke. Bilješke čitaju samo službenici.',
        'Kriptografski sažetak vašeg sandučeta, to jest adrese bez dodatka iza znaka +. Zbog njega jedno sanduče ne može skupljati bodove za mnogo domaćinstava niti izbjeći pauzu.',
        'Kada je koji vaš uređaj posljednji put koristio prijavu, te broj pokušaja prijave po adresi e-pošte i mrežnoj adresi. Te dvije adrese broje se u obliku kriptografskog sažetka.',
      ],
    },
    others: {
      title: 'Ko ih još vidi',
      lines: [
        'Ukućani vide vaše ime i sve što domaćinstvo radi, ali ne i vašu adresu. Druga domaćinstva ne vide ništa vaše.',
        'Gradski operateri mogu pronaći domaćinstvo, s adresama članova i istorijom.',
        'Partner vidi vaučer koji pokažete, ali ne i ko ste.',
        'Pristupne kodove prenosi pružalac usluge e-pošte kojeg grad koristi.',
        'Aplikacija koristi vašu lokaciju samo uz vašu dozvolu i nikad je ne šalje serveru. Onaj ko isporučuje mapu ulica vidi prikazano područje i vašu mrežnu adresu: na telefonu `Apple` ili Google, a na vebu server za mape koji je grad izabrao, ako ga ima.',
        'Ako je grad uključio izvještaje o padovima, aplikacija šalje tehničke podatke o grešci servisu za izvještaje, bez vašeg imena, adrese i kodova.',
        'Aplikacija ne prikazuje reklame i ne prati vas.',
      ],
    },
    howLong: {
      title: 'Koliko dugo',
      lines: [
        'Vaš nalog ostaje dok se ne obriše, kao i domaćinstvo sa svojom istorijom.',
        'Pristupni kod važi {{passcodeMinutes}} minuta, a broj pokušaja najviše jedan dan. Zatim se brišu.',
        'Prijava ističe {{signInDays}} dana poslije posljednje upotrebe. Zapisi o skeniranju brišu se poslije {{scanDays}} dana.',
        'Bilješke službenika brišu se poslije {{noteDays}} dana.',
        'Aplikacija čuva kopiju vaših kodova i spiskova na uređaju, da bi radila i bez signala. Odjavom se ta kopija briše.',
      ],
    },
    download: {
      title: 'Kako do kopije',
      lines: [
        'U aplikaciji otvorite Podešavanja i izaberite „Preuzmi moje podatke“. Ako nemate domaćinstvo, iste opcije su na ekranu na kojem ga pravite.',
      ],
    },
    delete: {
      title: 'Brisanje naloga',
      lines: [
        'U aplikaciji ili veb aplikaciji otvorite Podešavanja i izaberite „Obriši nalog“. Ako se više ne možete prijaviti, nalog može obrisati služba. {{contact}}',
        'Vaša adresa, ime, prijave, pogledane epizode i rezultati kvizova brišu se odmah. Domaćinstvo koje ostaje zadržava bodove i istoriju, bez veze s vama.',
        'Domaćinstvo bez drugih članova briše se zajedno s vama.',
      ],
    },
    afterDeletion: {
      title: 'Šta ostaje poslije brisanja',
      lines: [
        'Broj pokušaja prijave ostaje najviše jedan dan, pod sažecima vaše adrese e-pošte i mrežne adrese.',
        'Odgovori na nedavne izmjene službenika, kao što je upotreba vaučera, ostaju šifrovani {{replyDays}} dana.',
        'Sažetak vašeg sandučeta ostaje {{mailboxDays}} dana otkako ste posljednji put napravili kod ili bili vlasnik pauziranog domaćinstva. Za to vrijeme se uz njega vidi koje je to domaćinstvo, osim ako je i ono obrisano.',
        'Zapisi o skeniranju obrisanog domaćinstva ostaju najviše {{scanDays}} dana i u njima nema imena.',
        'Bilješke o domaćinstvu koje ste ranije napustili, kao i bilješka službenika o brisanju vašeg naloga, ostaju {{noteDays}} dana od unosa.',
        'Zapis o tome šta su službenici uradili za obrisano domaćinstvo ostaje trajno, bez bilješke i bez veze s njim. Ostaju i dnevni zbirovi njegovih vreća i vaučera.',
        '{{backups}}',
      ],
    },
  },
};

export const privacyTexts = { en, sr };
