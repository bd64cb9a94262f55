export { DiagramInstrumentPicker } from './components/DiagramInstrumentPicker';
export { PlayerPreferencesScreen } from './screens/PlayerPreferencesScreen';
export {
  type PanelView,
  updatePlayerPreferences,
  usePlayerPreferences,
} from './store/player-preferences';
