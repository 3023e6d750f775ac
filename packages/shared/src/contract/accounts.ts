import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant } from "./fields";
import { personSchema } from "./people";

export const emailField = z
  .string("Enter your e-mail address")
  .trim()
  .toLowerCase()
  .max(254, "That address is too long")
  .regex(z.regexes.unicodeEmail, "Enter an e-mail address such as ana@example.com");

const handleField = z
  .string("Choose a handle")
  .overwrite((typed) => typed.trim().replace(/^@\s*/, "").toLowerCase())
  .regex(/^[a-z0-9_]{3,20}$/, "Use 3 to 20 letters, digits or underscores");

export const displayNameField = z
  .string("Enter your name")
  .overwrite((typed) => typed.replace(/\s+/g, " ").trim())
  .min(1, "Enter your name")
  .max(50, "Use at most 50 characters");

const passwordField = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(200, "Use at most 200 characters");

const newPasswordField = z
  .string("Choose a password")
  .min(8, "Use at least 8 characters")
  .max(200, "Use at most 200 characters");

export const accountSchema = personSchema
  .extend({
    email: z.string(),
    genres: z.array(z.string()),
    isEditor: z.boolean(),
    /** Whether people who have my e-mail or number in their contacts can find me. */
    discoverable: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

const signedInSchema = z
  .object({
    accessToken: z.string(),
    /** Null when it was set as a cookie. */
    refreshToken: z.string().nullable(),
    user: accountSchema,
  })
  .meta({ id: "SignedIn" });
export type SignedIn = z.infer<typeof signedInSchema>;

const refreshTokenBody = z.object({ refreshToken: z.string().max(200).nullish() });

export const register = endpoint({
  method: "POST",
  path: "/auth/register",
  summary: "Create an account",
  access: "anyone",
  body: z.object({
    email: emailField,
    password: newPasswordField,
    displayName: displayNameField,
    handle: handleField,
  }),
  response: signedInSchema,
  status: 201,
});

export const login = endpoint({
  method: "POST",
  path: "/auth/login",
  summary: "Sign in",
  access: "anyone",
  body: z.object({ email: emailField, password: passwordField }),
  response: signedInSchema,
});

export const refresh = endpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Get a new access token; safe to repeat",
  access: "anyone",
  body: refreshTokenBody,
  response: signedInSchema,
});

export const logout = endpoint({
  method: "POST",
  path: "/auth/logout",
  summary: "Revoke a refresh token and its access tokens",
  access: "anyone",
  body: refreshTokenBody,
});

export const resetPassword = endpoint({
  method: "POST",
  path: "/auth/reset-password",
  summary: "Set a new password with a one-time code from the operator",
  access: "anyone",
  body: z.object({
    email: emailField,
    code: z.string("Enter the code").trim().min(1, "Enter the code").max(40),
    password: newPasswordField,
  }),
  response: signedInSchema,
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "My account",
  access: "user",
  response: accountSchema,
});

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change my name, photo, genres or whether contacts can find me",
  access: "user",
  body: z
    .object({
      displayName: displayNameField,
      /** The URL of one of my own uploads. */
      avatarUrl: z.string().max(200).nullable(),
      genres: z.array(z.string().max(40)).max(100),
      discoverable: z.boolean(),
    })
    .partial(),
  response: accountSchema,
});

export const changePassword = endpoint({
  method: "PUT",
  path: "/me/password",
  summary: "Change my password and sign out my other devices",
  access: "user",
  body: z.object({ currentPassword: passwordField, newPassword: newPasswordField }),
});

export const deleteMe = endpoint({
  method: "DELETE",
  path: "/me",
  summary: "Delete my account and everything in it",
  access: "user",
  body: z.object({ password: passwordField }),
});

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Whether the server can reach its database",
  access: "anyone",
  response: z.object({ status: z.literal("ok") }),
});
