export const receipt = {
  thanks: 'The bin has your bag. Thank you!',
  summary: '{{category}} at {{bin}}',
  bin: 'Bin',
  time: 'Time',
  weight: 'Weight',
  streakBonus: 'Streak bonus',
  newBadge: 'New badge',
};
