// The generated Xcode project has the packet tunnel extension, its entitlements and the engine.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";

import { findCaptures, ROOT_DIRECTORY } from "./commands";
import { prebuildProject, runAutolinking } from "./prebuild";

const NETWORK_EXTENSION = "com.apple.developer.networking.networkextension";
const APP_GROUPS = "com.apple.security.application-groups";

const projectDirectory = prebuildProject("ios");
const project = XcodeProject.open(
  path.join(projectDirectory, "Stateside.xcodeproj/project.pbxproj"),
);
const appTarget = getTarget("Stateside");
const extensionTarget = getTarget("PacketTunnel");
const swiftAppGroups = findCaptures(
  readSource("modules/vpn-tunnel/ios/core/ApplePlatform.swift"),
  /let appGroup = "(.+)"/g,
);

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The project has no native target ${name}`);
  return target;
}

function readSource(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), "utf8");
}

function readPlist(relativePath: string | undefined): Record<string, unknown> {
  assert.ok(relativePath, "The target's build settings name no such file");
  // The clone gives the parser's objects a prototype, which deepEqual compares.
  return structuredClone(
    plist.parse(readFileSync(path.join(projectDirectory, relativePath), "utf8")),
  );
}

describe("the app target", () => {
  it("has the VPN, Wi-Fi and app group entitlements and no other", () => {
    assert.deepEqual(readPlist(appTarget.getDefaultBuildSetting("CODE_SIGN_ENTITLEMENTS")), {
      [NETWORK_EXTENSION]: ["packet-tunnel-provider"],
      "com.apple.developer.networking.wifi-info": true,
      [APP_GROUPS]: swiftAppGroups,
    });
  });

  it("adopts the scene life cycle that Xcode 27 requires", () => {
    assert.ok("UIApplicationSceneManifest" in readPlist("Stateside/Info.plist"));
  });

  it("embeds the extension", () => {
    const embeddedPaths = appTarget.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files)
      .map((file) => file.props.fileRef?.props.path);

    assert.deepEqual(embeddedPaths, ["PacketTunnel.appex"]);
  });

  it("links the local modules", () => {
    const { modules } = runAutolinking<{ modules: { pods: { podName: string }[] }[] }>(
      "resolve",
      "apple",
    );

    const podNames = modules.flatMap(({ pods }) => pods).map((pod) => pod.podName);

    assert.ok(podNames.includes("AppSwitcher"));
    assert.ok(podNames.includes("VpnTunnel"));
    assert.ok(podNames.includes("StoreBilling"));
  });

  it("declares no tracking in its privacy manifest", () => {
    assert.equal(readPlist("Stateside/PrivacyInfo.xcprivacy").NSPrivacyTracking, false);
  });
});

describe("the extension target", () => {
  it("is a packet tunnel provider", () => {
    assert.deepEqual(
      readPlist(extensionTarget.getDefaultBuildSetting("INFOPLIST_FILE")).NSExtension,
      {
        NSExtensionPointIdentifier: "com.apple.networkextension.packet-tunnel",
        NSExtensionPrincipalClass: "$(PRODUCT_MODULE_NAME).PacketTunnelProvider",
      },
    );
  });

  it("has the VPN and app group entitlements and no other", () => {
    assert.deepEqual(readPlist(extensionTarget.getDefaultBuildSetting("CODE_SIGN_ENTITLEMENTS")), {
      [NETWORK_EXTENSION]: ["packet-tunnel-provider"],
      [APP_GROUPS]: swiftAppGroups,
    });
  });

  it("has the bundle identifier that VpnProfile.swift starts", () => {
    assert.equal(
      extensionTarget.getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER"),
      `${appTarget.getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER")}.tunnel`,
    );
  });

  it("has the app's deployment target", () => {
    assert.equal(
      extensionTarget.getDefaultBuildSetting("IPHONEOS_DEPLOYMENT_TARGET"),
      appTarget.getDefaultBuildSetting("IPHONEOS_DEPLOYMENT_TARGET"),
    );
  });

  it("declares no tracking in its privacy manifest", () => {
    assert.equal(
      readPlist("../targets/PacketTunnel/PrivacyInfo.xcprivacy").NSPrivacyTracking,
      false,
    );
  });
});

describe("the engine's build step", () => {
  it("is loaded by the Podfile", () => {
    assert.match(readFileSync(path.join(projectDirectory, "Podfile"), "utf8"), /'pods\.rb'/);
  });

  it("names the directory of the build script and the podspec", () => {
    const [relativePath = ""] = findCaptures(
      readSource("targets/PacketTunnel/pods.rb"),
      /core_directory = '(.+)'/g,
    );

    const coreDirectory = path.resolve(ROOT_DIRECTORY, "ios", relativePath);

    assert.ok(existsSync(path.join(coreDirectory, "build-engine.sh")));
    assert.ok(existsSync(path.join(coreDirectory, "TunnelCore.podspec")));
  });
});
