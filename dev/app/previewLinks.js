// In a browser, React Navigation takes its links from the address bar, and writes each screen
// there. A phone has no address bar, and the preview must keep its own address to be reloaded.

const setAddress = window.history.replaceState.bind(window.history, null, '');
for (const method of ['pushState', 'replaceState', 'go']) window.history[method] = () => {};

export function followLink(link) {
  const previewAddress = window.location.href;
  setAddress(link.replace('paddlehatch:/', ''));
  window.dispatchEvent(new window.PopStateEvent('popstate'));
  setAddress(previewAddress);
}
