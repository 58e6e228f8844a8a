// React Native's Jest environment, plus Node's fetch, which Expo's preset replaces with a stub.
const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
