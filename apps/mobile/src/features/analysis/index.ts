export type { AnalysisOutcome, EditorAnalysis } from './model/editor-analysis';
export { type AnalysisSource, useEditorAnalysis } from './hooks/useEditorAnalysis';
