import { type Static, Type } from 'typebox';
import {
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { AccountSchema } from '../users/schemas.ts';

const CASE_INSENSITIVE = { transform: ['trim', 'toLowerCase'] };

const EmailSchema = Type.String({
  ...CASE_INSENSITIVE,
  format: 'email',
  maxLength: 254,
  errorMessage: 'Enter an email address like sam@example.com.',
});

const NewPasswordSchema = Type.String({ minLength: 8, maxLength: 128 });

export const CurrentPasswordSchema = Type.String({
  minLength: 1,
  maxLength: 128,
});

const DeviceNameSchema = Type.Optional(createTextSchema({ maxLength: 80 }));

export const SignUpBodySchema = Type.Object({
  email: EmailSchema,
  username: Type.String({
    ...CASE_INSENSITIVE,
    pattern: '^[a-z0-9_]{3,20}$',
    errorMessage: 'Use 3 to 20 letters, numbers or underscores.',
  }),
  password: NewPasswordSchema,
  deviceName: DeviceNameSchema,
});

export type SignUpBody = Static<typeof SignUpBodySchema>;

const IdentifierSchema = Type.Optional(
  Type.String({ ...CASE_INSENSITIVE, maxLength: 254 }),
);

export const CredentialsBodySchema = Type.Object({
  email: IdentifierSchema,
  username: IdentifierSchema,
  password: CurrentPasswordSchema,
});
export type CredentialsBody = Static<typeof CredentialsBodySchema>;

export const SignInBodySchema = Type.Object({
  ...CredentialsBodySchema.properties,
  deviceName: DeviceNameSchema,
});

export type SignInBody = Static<typeof SignInBodySchema>;

export const AuthResultSchema = Type.Object(
  { token: Type.String(), user: AccountSchema },
  { title: 'AuthResult' },
);

export type AuthResult = Static<typeof AuthResultSchema>;

const CodeSchema = createTextSchema({
  pattern: '^[0-9]([\\s-]?[0-9]){5}$',
  errorMessage: 'Enter the 6 digits from the email.',
});

export const EmailVerificationBodySchema = Type.Object({ code: CodeSchema });

export const EmailChangeBodySchema = Type.Object({
  email: EmailSchema,
  password: CurrentPasswordSchema,
});

export type EmailChangeBody = Static<typeof EmailChangeBodySchema>;

export const PasswordChangeBodySchema = Type.Object({
  password: CurrentPasswordSchema,
  newPassword: NewPasswordSchema,
});

export type PasswordChangeBody = Static<typeof PasswordChangeBodySchema>;

export const PasswordResetCodeBodySchema = Type.Object({ email: EmailSchema });

export const PasswordResetBodySchema = Type.Object({
  email: EmailSchema,
  code: CodeSchema,
  newPassword: NewPasswordSchema,
  deviceName: DeviceNameSchema,
});

export type PasswordResetBody = Static<typeof PasswordResetBodySchema>;

export const DeviceSchema = Type.Object(
  {
    id: IdSchema,
    name: createNullableSchema(Type.String()),
    isCurrent: Type.Boolean(),
    signedInAt: TimestampSchema,
    lastUsedAt: TimestampSchema,
  },
  { title: 'Device' },
);

export type Device = Static<typeof DeviceSchema>;
