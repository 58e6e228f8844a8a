// Expo's defaults, watching the whole repository, since the app's source is outside this root.
const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
