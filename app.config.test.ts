import { readReleaseSettings } from "./app.config";

const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  STATESIDE_API_URL: "https://api.example.com",
  STATESIDE_SUPPORT_EMAIL: "support@example.com",
};

describe("readReleaseSettings", () => {
  it.each([
    undefined,
    "",
    "http://api.example.com",
    "api.example.com",
    "https://",
    "https://example.com/api",
  ])("rejects the API URL %p in a release build", (apiUrl) => {
    const environment = { ...RELEASE_ENVIRONMENT, STATESIDE_API_URL: apiUrl };

    expect(() => readReleaseSettings(environment)).toThrow("STATESIDE_API_URL");
  });

  it.each([undefined, "support"])("rejects the support email %p in a release build", (email) => {
    const environment = { ...RELEASE_ENVIRONMENT, STATESIDE_SUPPORT_EMAIL: email };

    expect(() => readReleaseSettings(environment)).toThrow("STATESIDE_SUPPORT_EMAIL");
  });

  it("strips whitespace from the API URL", () => {
    const environment = { ...RELEASE_ENVIRONMENT, STATESIDE_API_URL: " https://api.example.com " };

    expect(readReleaseSettings(environment).apiUrl).toBe("https://api.example.com");
  });

  it("requires no setting in a development build", () => {
    expect(readReleaseSettings({ NODE_ENV: "development" })).toEqual({});
  });
});
