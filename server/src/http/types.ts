import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { MemberRow } from '../repositories/members';
import type { StaffUser } from '../repositories/sessions';
import type { Region } from '../services/region';

/** Who may call a route. `staff` admits librarians and administrators. */
export type Access = 'public' | 'member' | 'staff' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on `member` routes only. */
    member: MemberRow;
    /** Set on `staff` and `admin` routes only. */
    staff: StaffUser;
  }
}

export type Routes = FastifyPluginAsyncZod<{ region: Region }>;
