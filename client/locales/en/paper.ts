export const paper = {
  title: 'Codes on paper',
  open: 'Print or send',
  intro: 'For whoever carries the bags without a smartphone. A code works the same on paper, and only once.',
  print: 'Print',
  send: 'Send as PDF',
  sendFromBrowser: 'To send the sheet, choose "Save as PDF" in the print window.',
  failed: 'The sheet could not be made. Please try again.',
  heading: 'Codes for the smart bin',
  steps: 'Cut along the lines. Show the bin one code, then put in the bag that matches its picture.',
};
