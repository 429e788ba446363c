import type { Grammar } from './roles';

/** Serbian, Bosnian and Croatian. */
export const local: Grammar = {
  stem: (word) =>
    word
      .replace(/(?<=.{3})[aeiou]$/, '')
      .replace(/(?<=.{3})([oe]v(im)?|[aeio]m|o[gj]|ih)$/, '')
      // The "a" that comes and goes: poklopac, poklopca.
      .replace(/(?<=.{2}[^aeiou])a([cknr])$/, '$1')
      // Mlijeko is also mleko, and pjena pena.
      .replace(/ije|(?<=[^aeiou])je/g, 'e')
      // The "k" that softens: jastuk, jastuci.
      .replace(/(?<=.{4})k$/, 'c'),
  glue: 'i ili',
  prepositions: 'od za iz s sa u na',
  phrases: [
    [/\b(u )?koj[iu] (kontejner|kantu|spremnik|vrecu|kesu)\b/g, ''],
    [/\bu (kontejner|kantu|spremnik)( za \w+)?|\bu (plastiku|papir|staklo|metal)$/g, ''],
    [/\b(nije|nisu) (is)?praz\w+|\b(napola|pola|polu) ?(pun|praz)\w*/g, 'pun'],
    [/\b(nije|nisu) (cist|opran|ispran)\w*|\bsa? ostacima( \w+)?/g, 'prljav'],
    [/\b(sa?|bez) (\w+ )?(poklop|cep|etiket|nalj?epnic|selotejp|spajalic)\w*/g, ''],
  ],
  roles: {
    filler: `gdje đe kuda kamo kud šta što kako koji koja da li je su se sam ja mi moj ovo to ovaj taj neki a o po
      molim mogu može treba trebam smijem smije imam hoću ću ide idu baciti bacim baca bacaju bacamo bacit baci
      odložiti odložim odlaže odlažu odlagati odlaganje staviti stavim ubaciti ubacim spada spadaju reciklirati reciklira
      recikliraju reciklaža uraditi raditi radim kontejner kanta spremnik smeće otpad otpadni stvar komad komadić par
      gomila hrpa star nov korišten korišćen iskorišten iskorišćen upotrijebljen rabljen potrošen istrošen prazan
      ispražnjen čist opran ispran suv suh zgnječen zgužvan spljošten pocijepan poderan iscijepan zahrđao zarđao zarđala
      zahrđala otvoren iznošen pregorio pregorjela neispravan mali velik veći manji sitan tanak debeo debela običan bijel
      crn crven zelen plav smeđ braon žut providan proziran šaren taman kućni kuhinjski školski dječji dječiji bebi
      jednokratni litar litara litarska l ml g kg pola jedan dva dvije tri samo`,
    food: `jabuka kruška šljiva banana narandža naranča mandarina limun grožđe jagoda malina višnja trešnja breskva kajsija
      marelica lubenica dinja ananas voće voćni povrće krompir krumpir paradajz rajčica paprika krastavac krastavčić luk
      kupus mrkva šargarepa cvekla cikla tikva salata grah pasulj grašak kukuruz šećerac gljiva šampinjon maslina feferon
      turšija zimnica kompot ajvar pinđur pekmez džem marmelada med meso mesni piletina pileći pile svinjetina slanina
      kobasica salama hrenovka viršla gulaš riba riblji tuna tunjevina sardina skuša jaje sir kajmak pavlaka vrhnje jogurt
      maslac puter margarin puding hljeb kruh pecivo pita burek kolač torta keks čokolada bombona slatkiš riža pirinač
      tjestenina makaroni brašno šećer so sol začin vegeta supa juha čorba sos umak namaz krem eurokrem nutela kečap
      majoneza majonez senf orah lješnjak kikiriki kafa kava kahva čaj kakao sirće kiseli kuvan kuhan pečen smrznut domaći
      hrana jelo ručak doručak večera leća soja bundeva
      špinat blitva karfiol brokula patlidžan kivi smokva kesten badem sjeme žitarice pahuljice pašteta narezak šunka sudžuka
      sarma pica kifla palačinka sladoled šlag puter kvasac senf ren susam mak`,
    drink: `voda sok mlijeko pivo vino rakija piće napitak kola koka kokakola cola coca pepsi fanta sprajt kokta cockta
      limunada cedevita gazirani negazirani mineralna ledeni energetski nektar jelen vitinka jamnica guarana hell radler cole
      pivski vinski rakijski mliječni`,
    packaging: 'ambalaža pakovanje pakiranje posuda',
    plastic: 'plastika plastični najlon najlonski PET',
    paper: 'papir papirni papirnati karton kartonski',
    glass: 'staklo stakleni',
    metal: 'metal metalni limeni aluminijum aluminijumski aluminijski alu čelični rostfraj inoks',
    spoiler: `keramika keramički porculan porculanski porcelanski glineni drvo drveni gumeni silikonski stiropor kožni
      platneni kristalni vatrostalni plastificirani plastifikovani električni elektronski biorazgradiv farba razređivač
      kiselina otrov pesticid benzin nafta gorivo plin antifriz amonijak aceton hlor đubrivo gnojivo insekticid herbicid hemikalija kemikalija`,
    dirty: 'prljav zaprljan uprljan isprljan umrljan mastan masna zamašćen umašćen zauljen neopran musav',
    wet: 'mokar vlažan pokisao pokisla nakvašen natopljen',
    broken: 'razbijen slomljen polomljen razlupan polupan napukao napukla pukao pukla puknut okrnjen',
    full: 'pun napunjen neotvoren nepotrošen neiskorišten istekao istekla pokvaren buđav pljesniv truo trula',
  },
};
