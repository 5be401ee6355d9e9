export const LANGUAGES = {
  sv: "Svenska",
  en: "English",
  fi: "Suomi",
  nb: "Norsk",
  da: "Dansk"
};

export const SETTING_RANGES = {
  advanceSec: { min: 3, max: 30, step: 1 },
  speechRate: { min: 0.5, max: 1.5, step: 0.1 },
  tapPauseSec: { min: 0, max: 2, step: 0.2 }
};

export const DEFAULT_SETTINGS = {
  firstRunDone: false,
  language: "en",
  defaultView: "month",
  weekdayColors: "swedish",

  autoImport: true,
  includeScreenshots: true,
  startDate: null,
  lastScanAt: null,

  autoSpeak: true,
  soundOnTapOnly: false,
  autoAdvance: false,
  advanceSec: 5,
  speechRate: 1,
  voiceId: null,

  tapPauseSec: 0.4,
  swipes: true,

  lockEnabled: false,
  locked: false,
  biometricUnlock: false,
  autoLock: true,
  wrongTries: 0,
  blockedUntil: 0,
  lastSeenAt: null,

  lastBackupOn: null,
  pickTargetDate: null
};
