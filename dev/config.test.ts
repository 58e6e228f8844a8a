function loadApiUrl(variables) {
  jest.resetModules();
  jest.replaceProperty(process, "env", { NODE_ENV: "test", ...variables });
  const { NativeModules } = jest.requireActual("react-native");
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: "http://192.0.2.1:8081/index.bundle",
  });
  return jest.requireActual("./config").createDevConfig().apiUrl;
}

afterEach(() => jest.restoreAllMocks());

it("finds the API on the host that served the bundle", () => {
  expect(loadApiUrl({})).toBe("http://192.0.2.1:8000");
});

it("uses the backend's port", () => {
  expect(loadApiUrl({ EXPO_PUBLIC_API_PORT: "9000" })).toBe("http://192.0.2.1:9000");
});
