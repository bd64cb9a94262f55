import appJson from '../../../apps/mobile/app.json';

/** The module expo-constants as a build of app.json has it. */
export default { expoConfig: appJson.expo };
