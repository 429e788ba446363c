export const binProblem = {
  button: "This bin didn't work",
  which: 'Which bin was it?',
  whichHint: 'Tap the bin, and the city will be told to check it.',
  title: "{{name}} didn't work",
  noPoints: 'A report earns no points. Keep your bag, and take it to a bin that works.',
  sent: 'Thank you. The city has your report.',
  saved: 'Thank you. Your report is saved, and will be sent as soon as it can be.',
  next: 'The next bin. Tap it for directions.',
  noNext: 'No other bin can take your bag right now. Try again later.',
};
