export const binProblem = {
  button: "This bin didn't work",
  which: 'Which bin was it?',
  whichHint: 'Tap it to tell the city.',
  title: "{{name}} didn't work",
  noPoints: 'A report earns no points. If you still have your bag, take it to a bin that works.',
  sent: 'Thank you. The city has your report.',
  saved: 'Thank you. Your report is saved, and will be sent as soon as it can be.',
  next: 'The next bin. Tap it for directions.',
  noNext: 'No other bin can take your bag right now. Try again later.',
};
