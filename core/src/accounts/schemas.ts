import { z } from 'zod';
import { displayNameSchema } from './display-name';
import { LIMITS } from '../limits';
import { photoKeySchema } from '../media';
import { notificationSchema } from '../activity/notifications';
import { instantSchema, isStorable, pullPositionSchema, textSchema } from '../wire';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;
export const TRIES_PER_CODE = 5;
export const CODES_PER_HOUR = 5;

const NOT_AN_EMAIL = 'Enter your email address, such as name@example.com.';

const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(LIMITS.email, { error: 'That email address is too long.', abort: true })
  .regex(z.regexes.html5Email, { error: NOT_AN_EMAIL, abort: true })
  .regex(/@.+\./, NOT_AN_EMAIL);

/** A password that he already has. Passwords are never trimmed. */
const passwordSchema = z
  .string('Enter your password.')
  .min(1, { error: 'Enter your password.', abort: true })
  .refine((text) => [...text].length <= LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters.`)
  .refine(isStorable, 'The password has a character that cannot be stored.');

const newPasswordSchema = passwordSchema.refine(
  (text) => [...text].length >= LIMITS.passwordMin,
  `The password needs at least ${LIMITS.passwordMin} characters.`,
);

export const UNKNOWN_TIMEZONE = 'Use a timezone name such as Europe/London.';

/** Only the shape: the server, which has the list of zones, checks that it exists. */
const timezoneSchema = z.string(UNKNOWN_TIMEZONE).max(64, UNKNOWN_TIMEZONE);

/** Minutes east of UTC, which stand in for a zone that the server does not know. */
const utcOffsetSchema = z.int().min(-720).max(840);

const NOT_A_CODE = `Enter the ${RESET_CODE_DIGITS}-digit code from the email.`;

const resetCodeSchema = z
  .string(NOT_A_CODE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), NOT_A_CODE);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  photoKey: z.string().nullable(),
  /** Relative to the server, and needs the bearer token. */
  photoUrl: z.string().nullable(),
  timezone: z.string(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** The answer of `POST /auth/signup`, `/auth/login` and `/auth/reset`. */
export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timezone: timezoneSchema.optional(),
  utcOffset: utcOffsetSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const forgotSchema = z.object({ email: emailSchema });

/** The same for every address. `sendsMail` is false on a server with no mail service, and `message` then says whom to ask. */
export const forgotAnswerSchema = z.object({ message: z.string(), sendsMail: z.boolean() });
export type ForgotAnswer = z.infer<typeof forgotAnswerSchema>;

export const resetSchema = z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema });
export type Reset = z.infer<typeof resetSchema>;

/** `PATCH /me` */
export const profileEditSchema = z.object({
  displayName: displayNameSchema.optional(),
  timezone: timezoneSchema.optional(),
  utcOffset: utcOffsetSchema.optional(),
  photoKey: photoKeySchema.nullish(),
});
export type ProfileEdit = z.infer<typeof profileEditSchema>;

/** `POST /me/email/change` */
export const emailChangeSchema = z.object({ email: emailSchema, password: passwordSchema });
export type EmailChange = z.infer<typeof emailChangeSchema>;

/** With `codeSent` the address changes once he confirms. Without, there is no mail service, and it has changed. */
export const emailChangeAnswerSchema = z.object({ codeSent: z.boolean(), user: userSchema });
export type EmailChangeAnswer = z.infer<typeof emailChangeAnswerSchema>;

/** `POST /me/email/confirm` */
export const emailConfirmationSchema = z.object({ code: resetCodeSchema });
export type EmailConfirmation = z.infer<typeof emailConfirmationSchema>;

/** `POST /me/password/check` */
export const passwordCheckSchema = z.object({ password: passwordSchema });

/** `PUT /me/password` */
export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `DELETE /me` */
export const accountDeletionSchema = z.object({ password: passwordSchema, eraseComments: z.boolean().optional() });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const userSettingsSchema = z.object({
  verseReminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time written as HH:mm, such as 07:00.'),
  verseReminderOn: z.boolean(),
  nudgesOn: z.boolean(),
  groupReminderOn: z.boolean(),
  milestoneOn: z.boolean(),
  /** Sharpens, comments, join requests and approvals. */
  socialOn: z.boolean(),
  /** Reminders and Activity also come by email. It can be true only once he has confirmed his address. */
  emailOn: z.boolean(),
  /** The code of his Bible, such as "KJV". With none he reads the server's default. */
  translation: textSchema('The translation', 40).nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = {
  verseReminderTime: '07:00',
  verseReminderOn: true,
  nudgesOn: true,
  groupReminderOn: true,
  milestoneOn: true,
  socialOn: true,
  emailOn: false,
  translation: null,
};

/** `PATCH /me/settings`. Each field keeps its own edit time, and its latest edit wins. */
export const settingsEditSchema = userSettingsSchema.partial().extend({ updatedAt: instantSchema.optional() });
export type SettingsEdit = z.infer<typeof settingsEditSchema>;

/** Small enough to come whole in every pull. `notifications` are those that no phone has shown yet, oldest first. */
export const accountPullSchema = pullPositionSchema.extend({
  user: userSchema,
  notifications: z.array(notificationSchema),
});
export type AccountPull = z.infer<typeof accountPullSchema>;
