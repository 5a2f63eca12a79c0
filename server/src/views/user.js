export function userView(row) {
  return {
    id: row.id,
    email: row.email,
    authSubject: row.email,
    name: row.name,
    phone: row.phone,
    role: row.role,
    language: row.language,
    adults: row.adults,
    children: row.children,
    termsVersion: row.termsVersion,
    termsAcceptedAt: row.termsAcceptedAt,
    lessonSeenAt: row.lessonSeenAt,
    deletionRequestedAt: row.deletionRequestedAt,
    blocked: row.blocked,
    registered: row.name !== null,
    termsCurrent: row.termsVersion !== null && row.termsVersion === row.currentTermsVersion,
  };
}

/** What an operator sees of a renter. */
export function renterView({ id, name, phone, email, blocked }) {
  return { id, name, phone, email, blocked };
}
