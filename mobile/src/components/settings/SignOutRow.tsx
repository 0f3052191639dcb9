import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { authorization, http } from '../../api/http';
import { endSession, useSession } from '../../stores/session';
import { MenuRow } from '../kit/Card';
import { Dialog } from '../kit/Sheet';

/** The device forgets the member at once, whether or not the server can be told to end the session. */
function signOut(): void {
  const Authorization = authorization();
  endSession();
  if (Authorization) http.post('/auth/logout', {}, { headers: { Authorization } }).catch(Boolean);
}

/** A member whose session has lapsed can still sign out, since their downloads are still here. */
export function SignOutRow(): ReactElement {
  const navigation = useNavigation();
  const { token, member } = useSession();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {!token && <MenuRow icon="log-in-outline" label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
      {member && <MenuRow icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />}
      {asking && (
        <Dialog
          eyebrow={member?.name}
          title="Sign out?"
          message="Downloads and reminders are removed from this device. Your loans go on, and you can download them again after signing in."
          confirmLabel="Sign out"
          onConfirm={() => {
            setAsking(false);
            signOut();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
