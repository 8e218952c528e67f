const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Jest loads this module once per worker, so each WebAssembly module is compiled once.
const canvasKit = initializeCanvasKit();
const sqlite = import('@sqlite.org/sqlite-wasm').then((module) => module.default());

/** React Native's environment, with real Skia and real SQLite as globals. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
    this.global.sqlite = await sqlite;
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  // The kiosk retries a failed write until its process ends, so a retry can outlive a test file.
  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
