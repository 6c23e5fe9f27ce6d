import {AppPin} from '../../pages/Account/AppPin.js';
import {ChangeEmail} from '../../pages/Account/ChangeEmail.js';
import {ChangePassword} from '../../pages/Account/ChangePassword.js';
import {ConfirmEmail} from '../../pages/Account/ConfirmEmail.js';
import {ConfirmPhone} from '../../pages/Account/ConfirmPhone.js';
import {DeleteAccount} from '../../pages/Account/DeleteAccount.js';
import {Devices} from '../../pages/Account/Devices.js';
import {ForgottenPassword} from '../../pages/Account/ForgottenPassword.js';
import {PhoneNumber} from '../../pages/Account/PhoneNumber.js';
import {Privacy} from '../../pages/Account/Privacy.js';
import {Profile} from '../../pages/Account/Profile.js';
import {Settings} from '../../pages/Settings/Settings.js';
import {CodeSignIn} from '../../pages/Welcome/CodeSignIn.js';
import {PasswordReset} from '../../pages/Welcome/PasswordReset.js';
import {SignUp} from '../../pages/Welcome/SignUp.js';
import {Welcome} from '../../pages/Welcome/Welcome.js';

export const ACCOUNT_SCREENS = {
  signedOut: {Welcome, SignUp, CodeSignIn, PasswordReset, Privacy},
  fullScreen: {
    Settings,
    Profile,
    ChangeEmail,
    ConfirmEmail,
    PhoneNumber,
    ConfirmPhone,
    ChangePassword,
    ForgottenPassword,
    Devices,
    AppPin,
    Privacy,
    DeleteAccount,
  },
};
