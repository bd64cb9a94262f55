import { getRootPitchClass, matchTriadTemplates, TRIAD_COUNT } from './triads';
import { type Chroma, computeChroma } from '../features/chroma';
import type { AudioFeatures } from '../features/extract-features';
import { computeResidualShare } from '../harmony/residual-share';
import { type BarPeriod, listBarPeriods } from '../rhythm/bar-periods';
import { listChangeInputs } from '../rhythm/change-inputs';
import { computeRhythmCurves } from '../rhythm/rhythm-curves';
import { type Frames, getFrame } from '../signal/frames';
import { addScaled, createVector, scaleVector } from '../signal/vector';

/** The inputs of chord recognition that no trained value affects. */
export interface ChordFeatures extends AudioFeatures {
  chroma: Chroma;
  /** For each pitch frame, how well the chroma matches each triad index. */
  templateScores: Frames;
  changeInputs: Frames;
  barPeriods: BarPeriod[];
  residualShares: Float32Array;
}

const BASS_WEIGHT = 0.3;

function listTemplateScores({ treble, bass, saliences }: Chroma): Frames {
  return treble.map((trebleLevels, frame) => {
    const bassLevels = getFrame(bass, frame);
    const rootLevels = createVector(
      TRIAD_COUNT,
      (triadIndex) => bassLevels[getRootPitchClass(triadIndex)] ?? 0,
    );
    return scaleVector(
      addScaled(matchTriadTemplates(trebleLevels), rootLevels, BASS_WEIGHT),
      saliences[frame] ?? 0,
    );
  });
}

export function addChordFeatures(features: AudioFeatures): ChordFeatures {
  const { pitchSpectra, onsetSpectra } = features;
  const chroma = computeChroma(pitchSpectra);
  const rhythmCurves = computeRhythmCurves(onsetSpectra, chroma);
  return {
    ...features,
    chroma,
    templateScores: listTemplateScores(chroma),
    changeInputs: listChangeInputs(rhythmCurves, pitchSpectra.length),
    barPeriods: listBarPeriods(rhythmCurves.attacks),
    residualShares: Float32Array.from(pitchSpectra, computeResidualShare),
  };
}
