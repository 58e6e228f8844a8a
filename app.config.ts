// The Expo configuration, from which `expo prebuild` generates android/ and ios/.
import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const APPLICATION_ID = "com.stateside.vpn";
const BUILD_NUMBER = 1;

const BRAND_COLOR = "#1560E0";
const LIGHT_BACKGROUND_COLOR = "#F2F5F9";
const DARK_BACKGROUND_COLOR = "#081426";

/** The text of the Face ID permission prompt, in each language of the app. */
const FACE_ID_DESCRIPTIONS = {
  en: "Stateside uses Face ID to unlock the app.",
  es: "Stateside usa Face ID para desbloquear la app.",
  fr: "Stateside utilise Face ID pour déverrouiller l’app.",
  de: "Stateside verwendet Face ID, um die App zu entsperren.",
  it: "Stateside usa Face ID per sbloccare l’app.",
  pt: "O Stateside usa o Face ID para desbloquear o app.",
  ja: "Statesideはアプリのロック解除にFace IDを使用します。",
  "zh-Hans": "Stateside 使用面容 ID 解锁应用。",
  ko: "Stateside는 앱 잠금을 해제할 때 Face ID를 사용합니다.",
  ar: "يستخدم Stateside ميزة Face ID لفتح قفل التطبيق.",
  ru: "Stateside использует Face ID для разблокировки приложения.",
  hi: "Stateside ऐप को अनलॉक करने के लिए Face ID का उपयोग करता है।",
  nl: "Stateside gebruikt Face ID om de app te ontgrendelen.",
};

/** Permissions that the template and libraries declare for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // Maven dependencies of expo-application and expo-notifications: install referrer, remote push.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.google.android.c2dm.permission.RECEIVE",
  // ShortcutBadger, a Maven dependency of expo-notifications: launcher badges.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** docs/store-listing.md explains each data type. The Go runtime calls both kinds of API. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    "EmailAddress",
    "Name",
    "UserID",
    "DeviceID",
    "PurchaseHistory",
    "OtherDataTypes",
  ].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
      NSPrivacyAccessedAPITypeReasons: ["C617.1"],
    },
    {
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
      NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
    },
  ],
};

/** What a JavaScript bundle needs. dev/ reuses it, so it has no path and reads no setting. */
export const baseConfig: ExpoConfig = {
  name: "Stateside",
  slug: "stateside",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
};

interface ReleaseSettings {
  apiUrl: string | undefined;
  supportEmail: string | undefined;
}

function isHttpsOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { host, href } = new URL(text);
  return href === `https://${host}/`;
}

/** Expo CLI sets NODE_ENV to "production" whenever it bundles a release. */
export function readReleaseSettings(
  environment: Record<string, string | undefined>,
): ReleaseSettings {
  const apiUrl = environment.STATESIDE_API_URL?.trim();
  const supportEmail = environment.STATESIDE_SUPPORT_EMAIL?.trim();

  if (environment.NODE_ENV === "production") {
    if (!apiUrl || !isHttpsOrigin(apiUrl)) {
      throw new Error(
        `STATESIDE_API_URL must be an https:// URL without a path in a release build, got "${apiUrl ?? ""}".`,
      );
    }
    if (!supportEmail || !/^[^\s@]+@[^\s@]+$/.test(supportEmail)) {
      throw new Error(
        `STATESIDE_SUPPORT_EMAIL must be an email address in a release build, got "${supportEmail ?? ""}".`,
      );
    }
  }
  return { apiUrl, supportEmail };
}

/** expo-notifications adds the push entitlement, but the app shows only local notifications. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
}

export default function createConfig(): ExpoConfig {
  return removePushEntitlement({
    ...baseConfig,
    platforms: ["android", "ios"],
    icon: "./assets/images/icon.png",
    extra: readReleaseSettings(process.env),
    locales: Object.fromEntries(
      Object.entries(FACE_ID_DESCRIPTIONS).map(([language, description]) => [
        language,
        { ios: { NSFaceIDUsageDescription: description } },
      ]),
    ),
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: BRAND_COLOR,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: process.env.STATESIDE_APPLE_TEAM_ID,
      deploymentTarget: "16.4",
      entitlements: {
        "com.apple.developer.networking.networkextension": ["packet-tunnel-provider"],
        "com.apple.developer.networking.wifi-info": true,
        "com.apple.security.application-groups": [`group.${APPLICATION_ID}`],
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    plugins: [
      "@bacons/apple-targets",
      [
        "expo-build-properties",
        {
          // Android 10 is the first version that can report lockdown and keep a VPN unmetered.
          android: { minSdkVersion: 29 },
          // An app built with Xcode 27 does not launch without the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      "expo-background-task",
      ["expo-local-authentication", { faceIDPermission: FACE_ID_DESCRIPTIONS.en }],
      // `supportsRTL` stays unset: with it, iOS resets the direction to the phone's at each start.
      ["expo-localization", { supportedLocales: Object.keys(FACE_ID_DESCRIPTIONS) }],
      ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
      "expo-secure-store",
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  });
}
