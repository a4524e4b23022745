/** Stands in for Metro, which compiles the stylesheet for a phone and hands it to NativeWind. */
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

// Under Jest, NativeWind leaves this to the test. It touches a deprecated component, which warns.
const warn = jest.spyOn(console, 'warn').mockImplementation();
require('react-native-css-interop/dist/runtime/components');
warn.mockRestore();

const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'src/global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
