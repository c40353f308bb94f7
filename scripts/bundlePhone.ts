import { expo } from './webBuild.ts';

// JavaScript bundles only, which need no SDK. They catch imports that only the web accepts.
expo(['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', 'dist/phone']);
