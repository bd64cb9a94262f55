export type { AnalysisOutcome, EditorAnalysis } from './model/editor-analysis';
export { useEditorAnalysis } from './hooks/useEditorAnalysis';
