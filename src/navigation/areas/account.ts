import { ChangeEmailScreen } from '../../view/screens/credentials/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../view/screens/credentials/ChangePasswordScreen';
import { NewPasswordScreen } from '../../view/screens/credentials/NewPasswordScreen';
import { ResetPasswordScreen } from '../../view/screens/credentials/ResetPasswordScreen';
import { VerifyEmailScreen } from '../../view/screens/credentials/VerifyEmailScreen';
import { DeleteAccountScreen } from '../../view/screens/deleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../../view/screens/editProfile/EditProfileScreen';
import { IdentityScreen } from '../../view/screens/identity/IdentityScreen';
import type { LegalDocumentName } from '../../view/screens/legal/legalDocuments';
import { LegalScreen } from '../../view/screens/legal/LegalScreen';
import { DevicesScreen } from '../../view/screens/settings/DevicesScreen';
import { HelpScreen } from '../../view/screens/settings/HelpScreen';
import { NotificationSettingsScreen } from '../../view/screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../../view/screens/settings/SettingsScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Identity: undefined;
  Devices: undefined;
  VerifyEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  ResetPassword: undefined;
  NewPassword: { email: string };
  DeleteAccount: undefined;
  Help: undefined;
  Legal: { document: LegalDocumentName };
};

export const ACCOUNT_SCREENS: ScreenDefinition[] = [
  defineScreen('Settings', SettingsScreen, { path: 'settings' }),
  defineScreen('EditProfile', EditProfileScreen),
  defineScreen('NotificationSettings', NotificationSettingsScreen, {
    path: 'settings/notifications',
  }),
  defineScreen('Identity', IdentityScreen, { path: 'settings/identity' }),
  defineScreen('Devices', DevicesScreen, { path: 'settings/devices' }),
  defineScreen('VerifyEmail', VerifyEmailScreen),
  defineScreen('ChangeEmail', ChangeEmailScreen),
  defineScreen('ChangePassword', ChangePasswordScreen),
  defineScreen('ResetPassword', ResetPasswordScreen, { audience: 'signedOut' }),
  defineScreen('NewPassword', NewPasswordScreen, { audience: 'signedOut' }),
  defineScreen('DeleteAccount', DeleteAccountScreen, {
    path: 'settings/delete-account',
  }),
  defineScreen('Help', HelpScreen),
  defineScreen('Legal', LegalScreen, { audience: 'everyone' }),
];
