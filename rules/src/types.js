// The shapes that travel between the server and the app. This file holds no code.

/**
 * A position as the phone's receiver gives it.
 *
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number} at Milliseconds since 1970
 */

/**
 * A fix as it travels to the server.
 *
 * @typedef {Omit<Fix, 'at'> & {at: string}} Position
 */

/**
 * @typedef {object} Beach
 * @property {string} id
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string} timeZone
 * @property {string} currency
 * @property {number} hourlyRateCents
 * @property {string} opensAt HH:MM
 * @property {string} closesAt HH:MM
 * @property {number} maxDistanceM
 * @property {string} operatorPhone
 * @property {string} emergencyPhone
 * @property {string} notes What the operator says of rocks, boats and the like
 * @property {'green' | 'yellow' | 'red'} flag
 * @property {string} flagUpdatedAt When the flag was last set or confirmed
 * @property {string} flagSince When its colour last changed
 * @property {?number} windKn
 * @property {?number} gustsKn
 * @property {?string} windUpdatedAt
 * @property {boolean} offshore
 * @property {?{from: string, until: string, reason: string}} closure
 * @property {number} version Rises with each edit
 */

/**
 * @typedef {object} Locker
 * @property {string} id
 * @property {string} beachId
 * @property {string} name
 * @property {string} spot A line on where it stands
 * @property {string} code What its door's label says
 * @property {number} lat
 * @property {number} lon
 * @property {'available' | 'in_use' | 'out_of_service'} state
 * @property {boolean} online
 * @property {?boolean} [doorClosed] Null when it is not known. The map leaves it out.
 * @property {?string} lastSeenAt Null until its relay first connects
 * @property {?string} unansweredAt When an unlock last went unanswered, unless it has opened since
 */

/**
 * On the map, `openNow`, `closedNow` and `booked` speak of an hour that starts now.
 *
 * @typedef {Beach & {openNow: boolean, closedNow: boolean}} MapBeach
 * @typedef {Locker & {booked: boolean}} MapLocker
 */

/**
 * @typedef {object} Unlock
 * @property {string} id
 * @property {'check_in' | 'reopen' | 'break' | 'return'} purpose
 * @property {string} sentAt
 * @property {?string} answeredAt
 * @property {?string} openedAt
 * @property {?string} shutAt
 * @property {boolean} waitedOut The server has waited for the door for as long as it ever does
 */

/**
 * Its times are ISO 8601, with the beach's offset.
 *
 * @typedef {object} Booking
 * @property {string} id
 * @property {string} userId
 * @property {string} lockerId
 * @property {'reserved' | 'active' | 'returned' | 'cancelled' | 'no_show' | 'refunded_cancel'} state
 * @property {?('opening' | 'collecting' | 'out' | 'stowing' | 'break' | 'returning')} phase Null unless it is active
 * @property {number} revision Rises with each change, so that an overtaken reply can be told
 * @property {string} startAt
 * @property {string} endAt
 * @property {number} adults
 * @property {number} children
 * @property {boolean} weightConfirmed
 * @property {boolean} jacketsConfirmed
 * @property {number} priceCents That of its first payment
 * @property {string} currency
 * @property {string} paymentId
 * @property {{brand: string, last4: string}} card
 * @property {{id: string, amountCents: number, currency: string, card: object, addedMinutes: ?number}[]} payments
 * @property {{id: string, amountCents: number, reason: string, status: string, needsRetry: boolean}[]} refunds
 * @property {?string} refundId The newest refund that was not turned down
 * @property {?string} checkedInAt
 * @property {?Unlock} unlock The newest at its present locker
 * @property {?string} doorOpenedAt When that locker's door was first seen, or said, to be open
 * @property {?string} boardBackAt When the last renter's board came back, if that was late
 * @property {boolean} hasUsedSwitch It has left a locker whose lock had answered
 * @property {?string} closedAt
 * @property {?string} endReason
 * @property {?string} endNote Why the operator cancelled it
 * @property {boolean} turnedAway The flag or the locker kept the renter from starting
 * @property {boolean} lockerFailed
 * @property {boolean} mayHaveReachedKit
 * @property {boolean} kitChecked
 * @property {string[]} reportedItems
 * @property {{id: string, items: string[], missing: string[], safeToUse: ?boolean, text: string}[]} kitReports
 * @property {?string} kitUnusableSince
 * @property {?{failures: number, deadlineAt: ?string}} returning
 * @property {?('not_reached' | 'delivered' | 'acknowledged')} recall
 * @property {?{askedAt: string, seenAt: ?string}} help The renter's open call for help
 * @property {number} maxDistanceM The beach's limit when the rental started
 * @property {boolean} firstRental
 * @property {boolean} lessonSeen
 * @property {boolean} anotherBoardOut The renter has another active booking
 * @property {Locker} locker
 * @property {Beach} beach
 */

export {};
