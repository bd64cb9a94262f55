import { analyzeAudio, type AudioAnalysisRequest } from '@riffcue/audio-analysis';

// The process handles one request. With no listener left on its IPC channel, it then exits.
process.once('message', (request: AudioAnalysisRequest) => process.send?.(analyzeAudio(request)));
