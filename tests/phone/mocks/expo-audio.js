import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const players = new Set();
let isInCall = false;

function haltAll({ isResumable }) {
  for (const player of audio.playing()) {
    player.playing = false;
    player.isResumable = isResumable;
  }
}

// The library resumes what it halted itself. A pause() in between does not make it forget.
function resumeAll() {
  for (const player of players) {
    player.playing ||= player.isResumable;
    player.isResumable = false;
  }
}

/** What the phone's sound system does, for a test to see and to stir. */
export const audio = {
  mode: null,
  loadedCount: () => players.size,
  playing: () => [...players].filter((player) => player.playing),
  /** The names of the files that can be heard now. */
  heard: () => audio.playing().flatMap(({ volume, source }) => (volume > 0 ? [source] : [])),
  isDuckingOthers: () =>
    audio.mode?.interruptionMode === 'duckOthers' && audio.playing().length > 0,

  loseFocus: () => haltAll({ isResumable: false }),
  halveVolume() {
    for (const player of players) player.volume /= 2;
  },
  startCall() {
    isInCall = true;
    if (isIos) audio.halveVolume();
    haltAll({ isResumable: !isIos });
  },
  endCall() {
    isInCall = false;
    resumeAll();
  },
  leaveApp: () => haltAll({ isResumable: true }),
  returnToApp: resumeAll,
};

export async function setAudioModeAsync(mode) {
  if (isIos && mode.interruptionMode === 'duckOthers' && !mode.playsInSilentMode) {
    throw new Error('playsInSilentMode == false and duckOthers == true cannot be set on iOS');
  }
  audio.mode = mode;
}

export function createAudioPlayer(source) {
  const player = {
    source,
    loop: false,
    volume: 1,
    playing: false,
    isResumable: false,
    play() {
      if (!players.has(player)) throw new Error('The player was released');
      if (isIos && isInCall) throw new Error('Session activation failed');
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
    remove: () => players.delete(player),
    release: () => players.delete(player),
  };
  players.add(player);
  return player;
}
