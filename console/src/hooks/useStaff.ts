import type { StaffAccount } from '@library/domain/schemas/staff';
import { createContext, useContext } from 'react';

export const ROLE_NAMES = { librarian: 'Librarian', admin: 'Administrator' };

export const StaffContext = createContext<StaffAccount | undefined>(undefined);

/** Who is signed in. Pages are shown to nobody else. */
export const useStaff = (): StaffAccount => useContext(StaffContext)!;
export const useIsAdmin = (): boolean => useStaff().role === 'admin';
