import { memoize } from 'es-toolkit';
import Sound from 'react-native-sound';
import { getCueFileName, type SoundCue, type Sounds } from '../../services/photos/Sounds';

// A sound that failed to load ignores `play`.
const loadSound = memoize(
  (cue: SoundCue) =>
    new Promise<Sound>(resolve => {
      const sound: Sound = new Sound(getCueFileName(cue), Sound.MAIN_BUNDLE, () => resolve(sound));
    }),
);

export const deviceSounds: Sounds = {
  play(cue) {
    // With `mixWithOthers` the library adds a Bluetooth option that iOS allows only for recording.
    Sound.setCategory('Playback', false);
    void loadSound(cue).then(sound => sound.play());
  },
};
