// Exports the Android and iOS bundles, as Hermes bytecode, into dist/phones.
import { runExpo } from './expo.js';

// This export only proves that the code bundles, so any HTTPS address will do.
const env = { EXPO_PUBLIC_FEED_URL: process.env.EXPO_PUBLIC_FEED_URL ?? 'https://feed.example.com' };

runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones'], { env });
