export type { AnalysisOutcome, AnalysisProgress, EditorAnalysis } from './editor-analysis';
export { type AnalysisSource, useEditorAnalysis } from './hooks/useEditorAnalysis';
