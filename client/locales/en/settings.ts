export const settings = {
  title: 'Settings',
  account: 'Account',
  language: 'Language',
  notifications: 'Notifications',
  notificationsHint: 'When a bin confirms, and before a code expires',
  notificationsBlocked: "Not yet allowed in this device's settings",
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutWarning: 'Codes saved on this phone are removed. Your household keeps its codes and points.',
  stay: 'Stay',
};
