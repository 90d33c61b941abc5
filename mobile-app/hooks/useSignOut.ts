import { useSession } from '../context/SessionContext';

/** The phone is cleared at once, also when the server cannot be told. */
export function useSignOut(): () => void {
  const { api, end } = useSession();
  return () => {
    api.auth.signOut().catch(() => {});
    end();
  };
}
