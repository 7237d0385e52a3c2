// Behaves as react-native-sound 0.13.0 does: src/index.ts over Sound.kt or RNSound.mm.

export function createSoundLibraryDouble(os: 'android' | 'ios') {
  const players: Sound[] = [];
  const session = { category: '', mixWithOthers: true };

  class Sound {
    static MAIN_BUNDLE = os === 'android' ? '' : '/Pawchime.app';

    static setCategory(category: string, mixWithOthers: boolean) {
      Object.assign(session, { category, mixWithOthers });
    }

    path: string;
    state: 'loading' | 'ready' | 'playing' | 'released' | 'failed' = 'loading';
    /** How often JavaScript had to start it. */
    starts = 0;
    lapsPlayed = 0;
    private repeats = 0;
    private onEnd?: (hasSucceeded: boolean) => void;

    constructor(
      file: string,
      folder: string,
      private onLoad: (error: unknown) => void
    ) {
      this.path = folder
        ? `${folder}/${file}`
        : file.slice(0, file.lastIndexOf('.'));
      players.push(this);
    }

    /** Until then, the library drops every call. */
    private get isLoaded() {
      return this.state === 'ready' || this.state === 'playing';
    }

    setNumberOfLoops(repeats: number) {
      if (!this.isLoaded) return;
      const isEndless = os === 'android' ? repeats !== 0 : repeats < 0;
      this.repeats = isEndless ? Infinity : repeats;
    }

    play(onEnd: (hasSucceeded: boolean) => void) {
      if (!this.isLoaded) return onEnd(false);
      this.state = 'playing';
      this.starts++;
      this.onEnd = onEnd;
    }

    release() {
      if (this.isLoaded) this.state = 'released';
    }

    finishLoading(error: unknown = null) {
      this.state = error ? 'failed' : 'ready';
      this.onLoad(error);
    }

    playLaps(count: number) {
      for (let lap = 0; lap < count && this.state === 'playing'; lap++) {
        this.lapsPlayed++;
        if (this.repeats > 0) this.repeats--;
        else this.reportEnd(true);
      }
    }

    /** The report can cross a release on its way to JavaScript. */
    reportEnd(hasSucceeded: boolean) {
      if (this.state === 'playing') this.state = 'ready';
      this.onEnd?.(hasSucceeded);
    }
  }

  return { Sound, players, session };
}
