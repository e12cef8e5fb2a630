import { memoize, once } from 'es-toolkit';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { getCueFileName, type SoundCue, type Sounds } from '../../services/device/Sounds';

// A sound that failed to load ignores `play`.
function loadSound(cue: SoundCue): Promise<Sound> {
  return new Promise(resolve => {
    const sound: Sound = new Sound(getCueFileName(cue), Sound.MAIN_BUNDLE, () => resolve(sound));
  });
}

const loadCue = memoize(loadSound);
// Android fixes a sound's stream when it loads, so the alert has its own instance.
const loadAlert = once(() => loadSound('done'));

export const deviceSounds: Sounds = {
  play(cue) {
    // With `mixWithOthers` the library adds a Bluetooth option that iOS allows only for recording.
    Sound.setCategory('Playback', false);
    void loadCue(cue).then(sound => sound.play());
  },
  playAlert() {
    // `Ambient` always mixes on iOS. Android takes the audio focus without `mixWithOthers`.
    Sound.setCategory('Ambient', Platform.OS === 'android');
    void loadAlert().then(sound => sound.play());
  },
};
