export const categories = {
  plastic: {
    name: 'Plastika',
    examples: 'Flaše, posude, kese',
    object: 'plastiku',
  },
  paper: {
    name: 'Papir',
    examples: 'Kutije, novine',
    object: 'papir',
  },
  glass: {
    name: 'Staklo',
    examples: 'Tegle, flaše',
    object: 'staklo',
  },
  metal: {
    name: 'Metal',
    examples: 'Limenke, konzerve, folija',
    object: 'metal',
  },
};
