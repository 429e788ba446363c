import type { en } from './en';

export const sr: typeof en = {
  title: 'Privatnost u aplikaciji',
  draft: 'Ovo je nacrt koji je napisao jezički model i koji grad treba da provjeri. Opisuje šta softver radi.',
  unnamedOperator: 'gradska komunalna služba',
  noContact: 'u prostorijama službe',
  sections: {
    who: {
      title: 'Ko čuva vaše podatke',
      lines: [
        'Uslugu vodi {{operator}}, a podaci se čuvaju na serveru te službe.',
        'Za pitanje, ispravku ili prigovor javite se: {{contact}}.',
      ],
    },
    what: {
      title: 'Šta se čuva i zašto',
      lines: [
        'Vaša adresa e-pošte, radi prijave, i ime koje vide vaši ukućani.',
        'Vaše domaćinstvo: naziv i članovi, kodovi i ko ih je napravio, te bodovi, nizovi, značke i vaučeri.',
        'Svaka vreća koju kontejner skenira ili potvrdi: kontejner, vrijeme, vrsta otpada i težina, ako je izmjerena. Tako se stiču bodovi i otkrivaju greške i prevare.',
        'Epizode koje ste pogledali i rezultati kvizova, da bi svaki kviz donio bodove samo jednom.',
        'Šta su gradski službenici uradili za vaše domaćinstvo ili nalog, uz njihove bilješke.',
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
        'Aplikacija čuva kopiju vaših kodova i spiskova na uređaju, da bi radila i bez signala. Odjavom se ta kopija briše.',
      ],
    },
    download: {
      title: 'Kako do kopije',
      lines: ['U aplikaciji otvorite Podešavanja i izaberite „Preuzmi moje podatke“.'],
    },
    delete: {
      title: 'Brisanje naloga',
      lines: [
        'U aplikaciji ili veb aplikaciji otvorite Podešavanja i izaberite „Obriši nalog“. Ako se više ne možete prijaviti, obratite se gradu: {{contact}}.',
        'Vaša adresa, ime, prijave, pogledane epizode i rezultati kvizova brišu se odmah. Domaćinstvo koje ostaje zadržava bodove i istoriju, bez veze s vama.',
        'Domaćinstvo bez drugih članova briše se zajedno s vama. Ostaju samo dnevni zbirovi vreća i vaučera i, najviše {{scanDays}} dana, zapisi o skeniranju. Ni u jednima ni u drugima nema imena.',
        'Rezervne kopije napravljene prije brisanja sadrže podatke dok ih grad ne ukloni.',
      ],
    },
  },
};
