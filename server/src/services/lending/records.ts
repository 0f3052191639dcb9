import { fullTitle } from '@library/domain/fullTitle';
import type { Loan } from '@library/domain/schemas/loan';
import type { Reservation } from '@library/domain/schemas/reservation';
import type { TitleBrief } from '@library/domain/schemas/title';
import { DateTime } from 'luxon';
import type { LoanDetails } from '../../repositories/lending/loans';
import type { ReservationDetails } from '../../repositories/lending/reservations';
import type { BriefColumns } from '../../repositories/lending/titleBrief';
import { imageUrl } from '../../system/mediaStore';
import type { Region } from '../region';

function toBrief({ titleId, title, volume, author, format, medium, coverKey }: BriefColumns): TitleBrief {
  return { id: titleId, title: fullTitle({ title, volume }), author, format, medium, coverUrl: imageUrl(coverKey) };
}

function loanState({ kind, dueAt, returnedAt }: LoanDetails, now: Date): Loan['state'] {
  if (returnedAt) return 'returned';
  if (kind === 'print') return now > dueAt ? 'overdue' : 'active';
  return now >= dueAt ? 'expired' : 'active';
}

export function toLoan({ now, settings }: Region, row: LoanDetails): Loan {
  const state = loanState(row, now());
  const hasFile = state === 'active' && row.kind === 'eresource' && row.fileSize !== null;
  return {
    id: row.id,
    memberId: row.memberId!,
    titleId: row.titleId,
    title: toBrief(row),
    kind: row.kind,
    libraryId: row.libraryId,
    libraryName: row.libraryName,
    loanedAt: row.loanedAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    dueDate: DateTime.fromJSDate(row.dueAt, { zone: row.timeZone ?? settings.timeZone }).toISODate()!,
    returnedAt: row.returnedAt?.toISOString() ?? null,
    state,
    file: hasFile ? { size: row.fileSize!, unpackedSize: row.unpackedSize!, md5: row.fileMd5! } : null,
  };
}

export function toReservation(row: ReservationDetails): Reservation {
  return {
    id: row.id,
    memberId: row.memberId,
    titleId: row.titleId,
    title: toBrief(row),
    pickupLibraryId: row.pickupLibraryId,
    pickupLibraryName: row.pickupLibraryName,
    createdAt: row.createdAt.toISOString(),
    position: row.position,
    state: row.state,
    inTransit: row.state === 'waiting' && row.copyId !== null,
    readyUntil: row.readyUntil?.toISOString() ?? null,
  };
}
