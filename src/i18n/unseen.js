/** Lines that are spoken or sent as notifications. None may hold a sleep, health or place value. */
export const unseen = {
  spoken: {
    calibrated: 'Camera ready.',
    notCalibrated: (advice) => `The camera is not calibrated. ${advice}`,
    proposal: {
      schedule: 'Time for a break.',
      riskWindow: 'Time for a break. This is a drowsy time of day.',
      fatigue: 'You seem tired. Take a break soon.',
      awake: 'Time for a break. A short nap would help.',
      car: 'Your car warned you. Take a break at the next stop.',
    },
    urgent: 'Stop as soon as it is safe.',
    blind: {
      noEyes: "I can't see your eyes, so I can't tell if they close.",
      timerOnly: "I can't see your face. Only the break timer is running.",
    },
    takingBreak: 'Taking a break?',
    guiding: 'The stop is on your map.',
    pullOver: 'Pull over where it is safe.',
    arrived: 'You have arrived.',
  },
  reminder: {
    cameraStopped: 'The camera has stopped. Reopen the app to be watched for drowsiness.',
    reopen: 'Reopen the app to hear your break suggestions.',
    onBreak: 'Reopen the app before you drive on.',
    breakDue: 'Time for a break.',
  },
};
