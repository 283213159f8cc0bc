import { type Static, Type } from 'typebox';
import { createTextSchema } from '../../http/schemas.ts';
import { AccountSchema } from '../users/schemas.ts';

const CASE_INSENSITIVE = { transform: ['trim', 'toLowerCase'] };

export const EmailSchema = Type.String({
  ...CASE_INSENSITIVE,
  format: 'email',
  maxLength: 254,
  errorMessage: 'Enter an email address like sam@example.com.',
});

export const NewPasswordSchema = Type.String({ minLength: 8, maxLength: 128 });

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

export const SignInBodySchema = Type.Object({
  email: IdentifierSchema,
  username: IdentifierSchema,
  password: CurrentPasswordSchema,
  deviceName: DeviceNameSchema,
});

export type SignInBody = Static<typeof SignInBodySchema>;

export const AuthResultSchema = Type.Object(
  { token: Type.String(), user: AccountSchema },
  { title: 'AuthResult' },
);

export type AuthResult = Static<typeof AuthResultSchema>;
