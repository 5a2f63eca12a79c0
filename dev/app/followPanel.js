const LOOK_EVERY = 500;

/** Calls back again and again with what the panel says of the phone. */
export function followPanel(panelUrl, onState) {
  async function look() {
    const response = await fetch(`${panelUrl}/phone`).catch(() => null);
    if (response?.ok) onState(await response.json());
    setTimeout(look, LOOK_EVERY);
  }
  look();
}
