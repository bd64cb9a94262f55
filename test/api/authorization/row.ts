import type { Actors } from './actors';

/** A socket event's status is 200, or the HTTP status of its error code. */
type ExpectedStatuses = [guest: number, nonOwner: number, blockedUser: number, owner: number];

export interface AuthorizationRow<Input> {
  expected: ExpectedStatuses;
  /** Returns a valid input that addresses a resource of the owner. Every actor sends it. */
  prepare?: (actors: Actors) => Input | Promise<Input>;
  /** True when the call changes what other rows rely on, so the row needs its own actors. */
  changesActors?: boolean;
}

export function allowEveryone(status = 200): ExpectedStatuses {
  return [status, status, status, status];
}

export function allowSignedIn(status = 200): ExpectedStatuses {
  return [401, status, status, status];
}

export function allowUnblocked(status = 200): ExpectedStatuses {
  return [401, status, 404, status];
}

/** nonOwnerStatus is 403 for a resource that others can see, and 404 for a private one. */
export function allowOwner(status: number, nonOwnerStatus: 403 | 404): ExpectedStatuses {
  return [401, nonOwnerStatus, 404, status];
}
