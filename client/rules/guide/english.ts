import type { Grammar } from './roles';

export const english: Grammar = {
  stem: (word) =>
    word
      .replace(/(.{3})(ies|ie)$/, '$1y')
      .replace(/(ss|x|ch|sh|[^h]o)es$/, '$1')
      .replace(/(.[^su])s$/, '$1'),
  glue: 'a an the and or s',
  prepositions: 'of for from with in',
  phrases: [
    [/\b(where|how) can\b|\bcan (i|we|you|it|they|this|these)\b/g, ''],
    [/^can (?!of )(?=.+ (be|go)\b)/, ''],
    [/\bin(to)? (the|a|which|what) (\w+ )?(bin|trash|garbage|rubbish|container|recycling)( can| bin)?\b/g, ''],
    [/\b(which|what) (bin|container|bag)\b/g, ''],
    [/\b(not|non|half|partly) empty\b|\b(half|partly) used\b|\b(left|still) (in it|inside)\b/g, 'full'],
    [/\b(not|non) (very |too )?(dirty|greasy|oily|soiled|stained|wet|broken)\b|\b(without|no) (grease|stains)\b/g, ''],
    [/\bwh?ite out\b/g, 'whiteout'],
    [/\b(pet|dog|cat|animal) powder/g, 'flea powder'],
    [/\b(hot|cold) (cold )?packs?\b/g, 'gel pack'],
    [/\b(alcohol|sugar|acid) free\b|\bnon alcoholic\b/g, ''],
    [/\bnot (clean|washed|rinsed)\b|\bwith (\w+ )?(food|grease|leftovers|stains|residue)( on it| in it)?/g, 'dirty $2'],
    [/\bwith (\w+ ){0,2}(lid|cap|top|label|tape|staple)s?( on it| on)?\b/g, ''],
    [/\bwith (\w+) on it\b/g, 'dirty $1'],
  ],
  roles: {
    filler: `where what which how do does should could would is are be it its this that these those my our your some any
      to on at about into out away off up please help me we you want need have got go goes put throw toss bin bins dispose
      disposal recycle recycled recycling recyclable sort get rid belong trash garbage rubbish waste thing stuff item
      piece bit lot pile stack bunch pair set kind type old new used empty emptied finished clean washed rinsed dry dead
      worn unwanted spare flat flattened crushed squashed crumpled torn ripped folded dented rusty opened small little
      mini tiny big large huge tall thin thick long short half one two three few many regular normal ordinary plain
      white black red green blue brown yellow pink grey gray clear transparent coloured colored dark household home
      kitchen bathroom school kids children baby disposable single use litre liter l ml cl g kg oz gallon pint only just hot cold
      cheap`,
    food: `apple apricot avocado banana berry blueberry cherry fruit grape kiwi lemon lime mango melon orange peach pear
      pineapple plum raspberry strawberry watermelon coconut vegetable veg veggie bean beetroot cabbage carrot chickpea
      corn sweetcorn cucumber garlic gherkin lentil lettuce mushroom olive onion pea pepper pickle pickled potato pumpkin
      salad sauerkraut spinach tomato herb meat beef chicken pork ham bacon sausage salami turkey fish salmon mackerel
      anchovy tuna sardine egg cheese butter cream yoghurt yogurt custard pudding dessert bread toast sandwich cake pastry
      pie biscuit cookie chocolate sweet candy cereal oat rice pasta spaghetti noodle flour sugar salt spice soup stew
      sauce salsa curry gravy dip spread hummus ketchup mayonnaise mayo mustard pesto jam jelly marmalade honey syrup
      nutella nut peanut walnut almond coffee tea cocoa vinegar baked chopped cooked raw frozen fresh tinned canned instant
      condensed sour food dinner lunch breakfast snack heinz
      bagel bun croissant muffin doughnut pancake waffle granola muesli raisin date fig grapefruit tangerine clementine
      broccoli cauliflower celery leek radish turnip courgette zucchini aubergine asparagus artichoke caper chilli ginger
      mint basil lamb steak mince prawn shrimp tofu margarine yeast couscous quinoa stock broth dressing chutney relish`,
    drink: `water juice milk beer lager ale cider wine soda pop cola coca coke pepsi fanta sprite lemonade tonic smoothie
      drink beverage fizzy sparkling still mineral soft diet zero iced energy monster heineken corona guinness schweppes
      gatorade`,
    packaging: 'packaging package packet pack container',
    plastic: 'plastic nylon PET',
    paper: 'paper cardboard',
    glass: 'glass',
    metal: 'metal aluminium aluminum steel stainless',
    spoiler: `ceramic porcelain clay wood wooden bamboo rubber silicone styrofoam polystyrene leather fabric cloth
      crystal pyrex laminated waxed electric electrical electronic compostable biodegradable degradable reinforced wired
      tempered optical borosilicate tank`,
    hazard: `hazard hazardous toxic poison poisonous flammable corrosive caustic explosive radioactive pressurised
      pressurized compressed chemical chemistry laboratory lab acid alkali lye ammonia acetone chlorine bleach peroxide
      borax descaler limescale degreaser drain oven rust mould remover polish dye perm glue superglue adhesive sealant
      sealer caulk caulking epoxy resin hardener putty filler expanding correction whiteout tipp fluid algaecide pool
      paint varnish lacquer primer emulsion thinner solvent turpentine stain stripper shellac enamel urethane
      polyurethane undercoat coating waterproofing preservative creosote tar bitumen asphalt linseed asbestos fuel
      petrol petroleum gasoline diesel kerosene paraffin naphtha firelighter lighter lamp heating alcohol methanol
      ethanol bioethanol isopropyl rubbing denatured methylated surgical benzene toluene xylene motor engine car brake
      transmission steering hydraulic gear stroke chainsaw axle lubricant lube wd antifreeze coolant glycol icer
      screenwash adblue refrigerant freon gas propane butane lpg helium oxygen acetylene co2 nitrous cylinder
      extinguisher scuba welding pesticide insecticide herbicide fungicide rodenticide weed weedkiller killer glyphosate
      roundup fertiliser fertilizer repellent bait mothball moth insect bug fly mosquito wasp ant slug flea tick rat
      battery aa aaa accumulator lithium cadmium nicad nimh duracell energizer mercury thermometer barometer fluorescent
      cfl neon ballast vape toner ink medicine medication meds medical pharmaceutical drug pill vitamin supplement
      tablet cough antibiotic painkiller prescription aspirin paracetamol ointment inhaler insulin ampoule vial
      chemotherapy needle syringe sharps lancet injection injector epipen hypodermic cannula catheter colostomy stoma
      dialysis iv intravenous urine blood clinical infectious biohazard biohazardous firework firecracker sparkler flare
      pyrotechnics ammunition bullet gunpowder grenade shotgun gun weapon disinfectant domestos`,
    dirty: 'dirty greasy oily soiled stained filthy unwashed unrinsed contaminated',
    wet: 'wet damp soggy soaked',
    broken: 'broken smashed shattered cracked chipped',
    full: 'full filled unopened unused unfinished leftover expired mouldy moldy rotten spoiled spoilt',
  },
};
