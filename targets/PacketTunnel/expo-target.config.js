// Declares the packet tunnel extension to @bacons/apple-targets, which adds it at prebuild.

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (appConfig) => ({
  type: "network-packet-tunnel",
  displayName: appConfig.name,
  bundleIdentifier: ".tunnel",
  deploymentTarget: appConfig.ios.deploymentTarget,
  entitlements: Object.fromEntries(
    [
      "com.apple.developer.networking.networkextension",
      "com.apple.security.application-groups",
    ].map((name) => [name, appConfig.ios.entitlements[name]]),
  ),
});
