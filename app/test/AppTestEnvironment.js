const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Jest loads this module once per worker, so each WebAssembly module is compiled once.
const canvasKit = initializeCanvasKit();
const sqlite = import('@sqlite.org/sqlite-wasm').then((module) => module.default());

/** React Native's environment, with real Skia and real SQLite as globals. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
    this.global.sqlite = await sqlite;
  }
};
