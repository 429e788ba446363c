import type { Grammar } from './roles';

export const english: Grammar = {
  stem: (word) =>
    word
      .replace(/(?<=.{3})(ies|ie)$/, 'y')
      .replace(/(?<=ss|x|ch|sh|[^h]o)es$/, '')
      .replace(/(?<=.[^su])s$/, ''),
  glue: 'a an the and or s',
  prepositions: 'of for from with in',
  phrases: [
    [/\b(where|how) can\b|\bcan (i|we|you|it|they|this|these)\b/g, ''],
    [/^can (?!of )(?=.+ (be|go)\b)/, ''],
    [/\bin(to)? (the|a|which|what) (\w+ )?(bin|trash|garbage|rubbish|container|recycling)( can| bin)?\b/g, ''],
    [/\b(which|what) (bin|container|bag)\b/g, ''],
    [/\b(not|non|half|partly) empty\b|\b(half|partly) used\b|\b(left|still) (in it|inside)\b/g, 'full'],
    [/\bnot (clean|washed|rinsed)\b|\bwith (\w+ )?(food|grease|leftovers|stains|residue)( on it| in it)?/g, 'dirty'],
    [/\bwith (\w+ ){0,2}(lid|cap|top|label|tape|staple)s?( on it| on)?\b/g, ''],
    [/\bwith \w+ on it\b/g, 'dirty'],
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
    spoiler: `ceramic porcelain clay wood wooden bamboo rubber silicone styrofoam polystyrene leather fabric cloth crystal
      pyrex laminated waxed electric electronic compostable biodegradable paint varnish solvent acid poison pesticide
      petrol gasoline diesel fuel gas antifreeze ammonia acetone chlorine fertiliser fertilizer insecticide herbicide chemical`,
    dirty: 'dirty greasy oily soiled stained filthy unwashed unrinsed contaminated',
    wet: 'wet damp soggy soaked',
    broken: 'broken smashed shattered cracked chipped',
    full: 'full filled unopened unused unfinished leftover expired mouldy moldy rotten spoiled spoilt',
  },
};
