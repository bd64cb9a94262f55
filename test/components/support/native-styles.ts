import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// Under Jest, NativeWind does not register the core components by itself.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Compiles the app's class names into native styles, as Metro does for a phone. */
export async function loadNativeStyles() {
  const { stdout: css } = await promisify(execFile)(
    'npx',
    ['tailwindcss', '--input', 'src/app/global.css'],
    {
      cwd: path.join(__dirname, '../../../apps/mobile'),
      env: { ...process.env, NATIVEWIND_OS: 'native' },
    },
  );
  injectData(
    cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }),
  );
}
