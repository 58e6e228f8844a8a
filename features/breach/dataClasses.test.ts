import { selectAdvice } from "./dataClasses";

it.each([
  ["Historical passwords", "password"],
  ["PINs", "password"],
  ["Partial credit card data", "payment"],
  ["Passport numbers", "identity"],
  ["Security questions and answers", "securityQuestions"],
  ["Phone numbers", "phone"],
  ["Dates of birth", "personal"],
])("answers %s with the %s advice", (dataClass, expectedAdvice) => {
  expect(selectAdvice([dataClass])).toEqual([expectedAdvice, "phishing"]);
});

it("gives only the phishing advice for a class that no rule knows", () => {
  expect(selectAdvice(["Shopping habits"])).toEqual(["phishing"]);
});

it("lists each advice once, most urgent first", () => {
  const advice = selectAdvice(["Phone numbers", "Passwords", "Password hints"]);

  expect(advice).toEqual(["password", "phone", "phishing"]);
});
