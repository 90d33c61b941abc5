import { accountApi, type AccountApi } from './account';
import { authApi, type AuthApi } from './auth';
import { createSender, type ClientOptions } from './client';
import { ridesApi, type RidesApi } from './rides';

export interface Api {
  auth: AuthApi;
  account: AccountApi;
  rides: RidesApi;
}

export function createApi(options: ClientOptions): Api {
  const send = createSender(options);
  return { auth: authApi(send), account: accountApi(send), rides: ridesApi(send) };
}
