export type { AnalysisOutcome, AnalysisProgress, EditorAnalysis } from './editor-analysis';
