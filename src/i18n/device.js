export const device = {
  reminderChannel: 'Drive reminders',
  // No region: Android reads the whole tag as a language, so "en-US" would match none.
  voiceLanguage: 'en',
  cancelTime: 'Cancel',
  confirmTime: 'Done',
};
