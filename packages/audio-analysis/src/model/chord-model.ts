import trainedModel from './trained-model.json' with { type: 'json' };
import type { DecoderSettings } from '../chords/decode-triads';
import type { NamingSettings } from '../chords/qualities';
import { mapNetwork, type Network } from '../network/network';
import type { HarmonySettings } from '../notes/polyphony';

/** Everything that is fitted to recordings. */
export interface ChordModel {
  noteNetwork: Network;
  triadNetwork: Network;
  decoderSettings: DecoderSettings;
  namingSettings: NamingSettings;
  harmonySettings: HarmonySettings;
  /** The accompaniment level below which all chords are doubtful. */
  harmonyThreshold: number;
}

/**
 * Written by bench/analysis/train.ts from GuitarSet (Xi, Bittner, Pauwels, Ye and Bello,
 * ISMIR 2018; CC BY 4.0).
 */
export const TRAINED_MODEL: ChordModel = {
  ...trainedModel,
  noteNetwork: mapNetwork(trainedModel.noteNetwork, (values) => new Float32Array(values)),
  triadNetwork: mapNetwork(trainedModel.triadNetwork, (values) => new Float32Array(values)),
};
