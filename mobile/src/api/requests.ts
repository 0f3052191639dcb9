import type { IsbnMatch, OwnRequests, PurchaseRequest, RequestDraft } from '@library/domain/schemas/request';
import { getJson, postJson } from './http';

export const fetchRequests = (): Promise<OwnRequests> => getJson('/me/requests');

export const sendRequest = (draft: RequestDraft): Promise<PurchaseRequest> => postJson('/requests', draft);

export const lookUpIsbn = (isbn: string): Promise<IsbnMatch> => getJson(`/isbn/${isbn}`);
