import type { ChordFeatures } from './chord-features';
import { matchTriadTemplates } from './triads';
import { type Chroma, listRotations } from '../features/chroma';
import { classifyInputs, computeLogOdds, type Network } from '../network/network';
import { type DetectedNotes, detectNotes } from '../notes/detect-notes';
import { trackBars } from '../rhythm/track-bars';
import { type Frames, getFrame } from '../signal/frames';
import { scaleVector } from '../signal/vector';

export interface ChordNetworks {
  /** Decides whether a spectral peak is a played note. */
  noteNetwork: Network;
  /** Scores the major and the minor triad on one root. */
  triadNetwork: Network;
  /** Decides whether the chord changes on a frame. */
  changeNetwork: Network;
}

/** The networks' outputs, which no setting affects. Scores are by pitch frame, then triad index. */
export interface ChordEvidence extends DetectedNotes {
  networkScores: Frames;
  templateScores: Frames;
  noteScores: Frames;
  changeLogOdds: Float32Array;
  barLineFrames: ReadonlySet<number>;
}

/** The triad network's input is a mean of nine frames, so one output serves several of them. */
const NETWORK_FRAME_STRIDE = 3;

function listNetworkScores({ networkInputs, saliences }: Chroma, triadNetwork: Network): Frames {
  const outputs = networkInputs
    .filter((_, frame) => frame % NETWORK_FRAME_STRIDE === 0)
    .map((input) => classifyInputs(triadNetwork, listRotations(input)).logProbabilities);
  return Array.from(saliences, (salience, frame) =>
    scaleVector(getFrame(outputs, Math.round(frame / NETWORK_FRAME_STRIDE)), salience),
  );
}

export function computeChordEvidence(
  features: ChordFeatures,
  { noteNetwork, triadNetwork, changeNetwork }: ChordNetworks,
): ChordEvidence {
  const { chroma, templateScores, changeInputs, barPeriods } = features;
  const notes = detectNotes(features, noteNetwork);
  const changeLogOdds = Float32Array.from(changeInputs, (input) =>
    computeLogOdds(changeNetwork, input),
  );
  return {
    ...notes,
    networkScores: listNetworkScores(chroma, triadNetwork),
    templateScores,
    noteScores: notes.pitchClassFrames.map(matchTriadTemplates),
    changeLogOdds,
    barLineFrames: trackBars(barPeriods, changeLogOdds, templateScores),
  };
}
