export const categories = {
  plastic: {
    name: 'Plastic',
    examples: 'Bottles, tubs, bags',
    object: 'plastic',
  },
  paper: {
    name: 'Paper',
    examples: 'Boxes, newspapers',
    object: 'paper',
  },
  glass: {
    name: 'Glass',
    examples: 'Jars, bottles',
    object: 'glass',
  },
  metal: {
    name: 'Metal',
    examples: 'Cans, tins, foil',
    object: 'metal',
  },
};
