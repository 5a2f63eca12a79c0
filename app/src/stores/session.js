import { DAY, SECOND } from '@paddlehatch/rules';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';

// Tokens last 30 days. Renewing this early means that none can end during a booking.
const RENEW_WITH_LEFT_MS = 29 * DAY;

export function createSession({
  device,
  api,
  tokens,
  clock,
  tracker,
  queryCache,
  drafts,
  checkout,
  scans,
  reminders,
}) {
  const store = createStore(() => ({ status: 'starting', token: null, claims: null }));
  const trackedBooking = () => tracker.store.getState().booking;

  function hold(token) {
    store.setState({ status: 'signedIn', token, claims: jwtDecode(token) });
  }

  /** Asks nothing of the server, so starting offline never signs anyone out. */
  async function restore() {
    // A secret that the phone can no longer decrypt is as good as none.
    const [token] = await Promise.all([
      tokens.read().catch(() => null),
      queryCache.restore(),
      tracker.ready,
      drafts.loaded,
      checkout.loaded,
      scans.loaded,
    ]);
    if (token) hold(token);
    else await lapse();
  }

  async function signIn(email, code) {
    const { token } = await api.account.redeemCode(email, code);
    if (trackedBooking()?.userId !== jwtDecode(token).sub) await tracker.forget();
    await queryCache.clear();
    await tokens.write(token);
    hold(token);
  }

  /** Also when the `role` has changed, because the token's role decides which tabs there are. */
  async function renewIfDue(role) {
    const { claims, token: old } = store.getState();
    if (!claims) return;
    if (claims.role === role && claims.exp * SECOND - clock.now() > RENEW_WITH_LEFT_MS) return;

    const renewal = await api.account.renewToken().catch(() => null);
    if (!renewal || store.getState().token !== old) return;
    await tokens.write(renewal.token);
    hold(renewal.token);
  }

  /** The token is no longer good. A renter whose board is out keeps their alarm. */
  async function lapse() {
    await tokens.clear();
    store.setState({ status: 'signedOut', token: null, claims: null });
    await queryCache.clear();
    if (!trackedBooking()) await tracker.forget();
  }

  async function clearPhone() {
    await lapse();
    await tracker.forget();
    await drafts.clear();
    await checkout.clear();
    await reminders.follow([]);
    await device.notifications.withdrawAll();
  }

  async function signOut() {
    // Signing out must work offline too. The token is then destroyed without being revoked.
    await api.account.revokeToken().catch(() => {});
    await clearPhone();
  }

  async function deleteAccount() {
    await api.account.deleteData();
    await clearPhone();
  }

  return { store, restore, signIn, renewIfDue, lapse, signOut, deleteAccount };
}
