/** The API's rules for what users type. Each message is a key of the `errors` namespace. */

import { z } from "zod";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 64;

/** Looser than `z.email()`, which refuses the internationalized addresses that the API accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "email_required")
  .regex(EMAIL_PATTERN, "email_invalid");

export const passwordSchema = z
  .string()
  .min(1, "password_required")
  .max(MAX_PASSWORD_LENGTH, "password_too_long");

export const newPasswordSchema = z
  .string()
  // The API counts code points, where `min` would count an emoji twice.
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, "password_too_short")
  .max(MAX_PASSWORD_LENGTH, "password_too_long");

export const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, "name_too_long");

export interface Credentials {
  email: string;
  password: string;
}
