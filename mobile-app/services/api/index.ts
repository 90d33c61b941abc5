import { accountApi, type AccountApi } from './account';
import { authApi, type AuthApi } from './auth';
import { createSender, type ClientOptions } from './client';
import { noticesApi, type NoticesApi } from './notices';
import { peopleApi, type PeopleApi } from './people';
import { ridesApi, type RidesApi } from './rides';

export interface Api {
  auth: AuthApi;
  account: AccountApi;
  rides: RidesApi;
  notices: NoticesApi;
  people: PeopleApi;
}

export function createApi(options: ClientOptions): Api {
  const send = createSender(options);
  return {
    auth: authApi(send),
    account: accountApi(send),
    rides: ridesApi(send),
    notices: noticesApi(send),
    people: peopleApi(send),
  };
}
