// The Expo configuration, from which `expo prebuild` generates android/ and ios/.
import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.stateside.vpn";
const BUILD_NUMBER = 1;

const BRAND_COLOR = "#1D5FD6";
const LIGHT_BACKGROUND_COLOR = "#F3F5F9";
const DARK_BACKGROUND_COLOR = "#0A1224";

// prettier-ignore
const LANGUAGES = ["en", "es", "fr", "de", "it", "pt", "ja", "zh", "ko", "ar", "ru", "hi", "nl"];

/** Permissions that the template and libraries declare for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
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

/** What a JavaScript bundle needs. dev/ reuses it, so it has no path and reads no setting. */
export const baseConfig: ExpoConfig = {
  name: "Stateside",
  slug: "stateside",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
};

export interface ReleaseSettings {
  apiUrl: string | undefined;
  supportEmail: string | undefined;
}

/** Expo CLI sets NODE_ENV to "production" whenever it bundles a release. */
export function readReleaseSettings(
  environment: Record<string, string | undefined>,
): ReleaseSettings {
  const apiUrl = environment.STATESIDE_API_URL?.trim().replace(/\/+$/, "");
  const supportEmail = environment.STATESIDE_SUPPORT_EMAIL?.trim();

  if (environment.NODE_ENV === "production") {
    if (!apiUrl || !URL.canParse(apiUrl) || new URL(apiUrl).protocol !== "https:") {
      throw new Error(
        `STATESIDE_API_URL must be an https:// URL in a release build, got "${apiUrl ?? ""}".`,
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

export default function createConfig(): ExpoConfig {
  return {
    ...baseConfig,
    platforms: ["android", "ios"],
    icon: "./assets/images/icon.png",
    extra: readReleaseSettings(process.env),
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
        backgroundColor: BRAND_COLOR,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: process.env.STATESIDE_APPLE_TEAM_ID,
    },
    plugins: [
      // Android 10 is the first version that can report lockdown and keep a VPN unmetered.
      ["expo-build-properties", { android: { minSdkVersion: 29 } }],
      "expo-background-task",
      [
        "expo-local-authentication",
        { faceIDPermission: "Stateside uses Face ID to unlock the app." },
      ],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
      "expo-secure-store",
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}
