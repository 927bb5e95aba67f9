import type {
  AccountDeletion,
  EmailChange,
  EmailChangeAnswer,
  EmailConfirmation,
  ForgotAnswer,
  PasswordChange,
  ProfileEdit,
  Reset,
  Session,
  SignIn,
  SignUp,
  User,
} from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import { http } from './client';
import { fromThisPhone } from './device-key';

/** Years of notes and check-ins take longer to gather or erase than any other call. */
const WHOLE_ACCOUNT = { timeout: 2 * MINUTE_MS };
const WAITS_FOR_MAIL = { timeout: MINUTE_MS };

export const accountsApi = {
  signUp: async (body: SignUp): Promise<Session> =>
    (await http.post<Session>('/auth/signup', body, await fromThisPhone())).data,
  signIn: async (body: SignIn): Promise<Session> =>
    (await http.post<Session>('/auth/login', body, await fromThisPhone())).data,
  forgot: async (email: string): Promise<ForgotAnswer> =>
    (await http.post<ForgotAnswer>('/auth/forgot', { email }, await fromThisPhone())).data,
  reset: async (body: Reset): Promise<Session> =>
    (await http.post<Session>('/auth/reset', body, await fromThisPhone())).data,
  editProfile: async (body: ProfileEdit): Promise<User> => (await http.patch<User>('/me', body)).data,
  changeEmail: async (body: EmailChange): Promise<EmailChangeAnswer> =>
    (await http.post<EmailChangeAnswer>('/me/email/change', body, WAITS_FOR_MAIL)).data,
  confirmEmail: async (body: EmailConfirmation): Promise<User> =>
    (await http.post<User>('/me/email/confirm', body)).data,
  changePassword: (body: PasswordChange): Promise<unknown> => http.put('/me/password', body),
  checkPassword: (password: string): Promise<unknown> => http.post('/me/password/check', { password }),
  exportData: async (): Promise<unknown> => (await http.get<unknown>('/me/export', WHOLE_ACCOUNT)).data,
  erase: (data: AccountDeletion): Promise<unknown> => http.delete('/me', { ...WHOLE_ACCOUNT, data }),
};
