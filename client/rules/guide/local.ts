import type { Grammar } from './roles';

/** Serbian, Bosnian and Croatian. */
export const local: Grammar = {
  stem: (word) =>
    word
      .replace(/(.{3})[aeiou]$/, '$1')
      .replace(/(.{3})([oe]v(im)?|[aeio]m|o[gj]|ih)$/, '$1')
      // The "a" that comes and goes: poklopac, poklopca.
      .replace(/(.{2}[^aeiou])a([cknr])$/, '$1$2')
      // Mlijeko is also mleko, and pjena pena.
      .replace(/ije|([^aeiou])je/g, '$1e')
      // The "k" that softens: jastuk, jastuci.
      .replace(/(.{4})k$/, '$1c'),
  glue: 'i ili',
  prepositions: 'od za iz s sa u na',
  phrases: [
    [/\b(u )?koj[iu] (kontejner|kantu|spremnik|vrecu|kesu)\b/g, ''],
    [/\bu (kontejner|kantu|spremnik)( za \w+)?|\bu (plastiku|papir|staklo|metal)$/g, ''],
    [/\b(nije|nisu) (is)?praz\w+|\b(napola|pola|polu) ?(pun|praz)\w*/g, 'pun'],
    [/\b(nije|nisu) (mas[nt]|prljav|zaprljan|zamascen|mok|razbijen)\w*|\bnemas[nt]\w*|\bbez (masnoce|mrlja)\b/g, ''],
    [/\b(zelen|smed|braon|plav|bij?el|crn|crven|zut|tamn)\w* boje\b|\bbez alkohola\b/g, ''],
    [/\bpapirnat/g, 'papirn'],
    [/\b(nije|nisu) (cist|opran|ispran)\w*|\bsa? ostacima\b/g, 'prljav'],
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
    paper: 'papir papirni karton kartonski',
    glass: 'staklo stakleni',
    metal: 'metal metalni limeni aluminijum aluminijumski aluminijski alu čelični rostfraj inoks',
    spoiler: `keramika keramički porculan porculanski porcelanski glineni drvo drveni gumeni silikonski stiropor kožni
      platneni kristalni vatrostalni plastificirani plastifikovani električni elektronski elektronički biorazgradiv
      armirani kaljeni optički prozorski rezervoar`,
    hazard: `opasan problematični otrov otrovan toksičan zapaljiv nagrizajući korozivan eksploziv eksplozivan
      radioaktivan pritisak tlak hemikalija kemikalija hemija laboratorijski kiselina lužina kaustična amonijak aceton
      hlor klor varikina izbjeljivač hidrogen peroksid boraks kamenac odmašćivač odmašćivanje odstranjivač odvod cevtok
      rerna hrđa politura imalin ljepilo lijepak silikon smola učvršćivač git kit bjelilo blanš suzavac bazen farba boja
      lak lazura jupol kreč tempera razređivač razrjeđivač otapalo rastvarač terpentin nitro bajc sadolin šelak firnis
      poliuretan premaz impregnacija hidroizolacija kreozot katran bitumen bitulit asfalt azbest gorivo benzin nafta
      dizel lož mazut petrolej kerozin parafinski lampa potpala upaljač alkohol denaturisani špiritus špirit metanol
      etanol bioetanol izopropil benzen toluen motor motorni auto automobilski kočnica kočioni mjenjač hidraulični
      hidraulički mašinski strojni dvotaktol mazivo tovatna wd antifriz rashladni glikol odleđivač šoferšajbna adblue
      freon plin plinski gas propan butan helijum kiseonik kisik acetilen co2 kartuša protivpožarni vatrogasni ronilački
      pesticid insekticid herbicid fungicid rodenticid mišomor korov glifosat cidokor galica prskanje bilje đubrivo
      gnojivo prihrana repelent autan mamac naftalin insekt komarac muha muva mrav ose buha krpelj pacov baterija
      akumulator litijum litij kadmijum duracell varta živa živin toplomjer termometar barometar fluorescentni neonski
      neonka vejp toner tinta lijek medicinski farmaceutski tableta vitamin suplement kašalj pilula antibiotik aspirin
      paracetamol brufen inhalator inzulin insulin ampula citostatik igla šprica špric injekcija lanceta braunila
      kateter stoma dijaliza infuzija urin krv bolnički zarazni infektivni pirotehnika petarda vatromet municija metak
      barut bomba granata meci raketa baklja mina čahura oružje dezinfekcija dezinfekciono asepsol domestos`,
    dirty: 'prljav zaprljan uprljan isprljan umrljan mastan masna zamašćen umašćen zauljen neopran musav',
    wet: 'mokar vlažan pokisao pokisla nakvašen natopljen',
    broken: 'razbijen slomljen polomljen razlupan polupan napukao napukla pukao pukla puknut okrnjen',
    full: 'pun napunjen neotvoren nepotrošen neiskorišten istekao istekla pokvaren buđav pljesniv truo trula',
  },
};
