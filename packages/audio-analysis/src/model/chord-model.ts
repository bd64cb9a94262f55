import trainedModel from './trained-model.json' with { type: 'json' };
import type { ChordNetworks } from '../chords/chord-evidence';
import type { DecoderSettings } from '../chords/decode-triads';
import type { NamingSettings } from '../naming/qualities';
import type { LogisticModel } from '../network/logistic-model';
import { mapNetwork } from '../network/network';
import { copyVector } from '../signal/vector';

/** Everything that is fitted to recordings. */
export interface ChordModel extends ChordNetworks {
  decoderSettings: DecoderSettings;
  namingSettings: NamingSettings;
  /** Predicts whether the audio has harmony. */
  harmonyModel: LogisticModel;
}

/**
 * Written by bench/analysis/train.ts from GuitarSet (Xi, Bittner, Pauwels, Ye and Bello,
 * ISMIR 2018; CC BY 4.0).
 */
export const TRAINED_MODEL: ChordModel = {
  ...trainedModel,
  noteNetwork: mapNetwork(trainedModel.noteNetwork, copyVector),
  triadNetwork: mapNetwork(trainedModel.triadNetwork, copyVector),
  changeNetwork: mapNetwork(trainedModel.changeNetwork, copyVector),
  harmonyModel: {
    ...trainedModel.harmonyModel,
    weights: copyVector(trainedModel.harmonyModel.weights),
  },
};
