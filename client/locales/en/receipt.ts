export const receipt = {
  thanks: 'The bin has your bag. Thank you!',
  counted: 'The city has counted this bag. Thank you!',
  takenBack: 'The city has taken back the points for this bag.',
  takenBackShort: 'Taken back',
  withBonus: 'With a streak bonus of {{bonus}}',
  summary: '{{category}} at {{bin}}',
  streakBonus: 'Streak bonus',
  newBadge: 'New badge',
};
