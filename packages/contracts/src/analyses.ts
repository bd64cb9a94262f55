import { listEventMidiNotes, parseTab } from '@riffcue/music';
import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { postDetailsSchema } from './posts';
import { idParamsSchema, idSchema } from './primitives';
import { chordMarkSchema, tabSyncPointSchema, tabTextSchema } from './timeline';
import { getDurationError, trimRangeSchema } from './trim';

/** Returns the user-facing message for a tabText that has no pitch to listen for, or null. */
export function getTabAlignmentError(tabText: string): string | null {
  const eventMidiNotes = listEventMidiNotes(parseTab(tabText), null, 0);
  if (eventMidiNotes.length === 0) return 'There are no notes in this tab to sync';
  return eventMidiNotes.some((midiNotes) => midiNotes.length > 0)
    ? null
    : 'Sync tab listens for fretted notes. Tap along to time drums and mutes.';
}

const uploadSourceSchema = trimRangeSchema
  .extend({ uploadId: idSchema })
  .superRefine((source, context) => {
    const message = getDurationError(source.trimEndMs - source.trimStartMs);
    if (message) context.addIssue({ code: 'custom', message });
  });

const analysisSubjectSchema = postDetailsSchema
  .pick({ instrument: true, tuning: true, capoFret: true })
  .extend({ source: z.union([uploadSourceSchema, z.object({ postId: idSchema })]) });

const createAnalysisSchema = z.discriminatedUnion('kind', [
  analysisSubjectSchema.extend({ kind: z.literal('chords') }),
  analysisSubjectSchema.extend({
    kind: z.literal('tab'),
    tabText: tabTextSchema.superRefine((tabText, context) => {
      const message = context.issues.length === 0 && getTabAlignmentError(tabText);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  }),
]);
export type CreateAnalysisInput = z.infer<typeof createAnalysisSchema>;

/** Times count from the start of the trim range. */
const analysisResultSchema = z.object({
  /** Amplitudes from 0 to 255, evenly spaced over the trim range. */
  waveformPeaks: z.array(z.int()),
  onsetTimesMs: z.array(z.int()),
  /** Named for the capo and the tuning. Empty for kind `tab`, and when no harmony is heard. */
  chordMarks: z.array(chordMarkSchema),
  /** Empty for kind `chords`, and when the tab does not match the audio. */
  tabSyncPoints: z.array(tabSyncPointSchema),
});
export type AnalysisResult = z.infer<typeof analysisResultSchema>;

const analysisSchema = z.object({
  id: idSchema,
  /** In order of progress. An analysis ends as `completed`, `unreadable` (its file) or `failed`. */
  status: z.enum(['queued', 'decoding', 'analyzing', 'completed', 'unreadable', 'failed']),
  /** Null unless status is `completed`. */
  result: analysisResultSchema.nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;

const analysisResponseSchema = z.object({ analysis: analysisSchema });
const analysisResource = {
  path: '/analyses/:id',
  access: 'profile',
  params: idParamsSchema,
} as const;

export const analysisEndpoints = {
  createAnalysis: {
    method: 'POST',
    path: '/analyses',
    access: 'profile',
    body: createAnalysisSchema,
    response: analysisResponseSchema,
    status: 202,
  },
  getAnalysis: { ...analysisResource, method: 'GET', response: analysisResponseSchema },
  /** Also stops an analysis that is still running. */
  deleteAnalysis: { ...analysisResource, method: 'DELETE' },
} as const satisfies EndpointGroup;
