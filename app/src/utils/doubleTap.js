const SAME_PLACE_POINTS = 40;

/**
 * Returns `isSecondTap(touch)`. One guard serves the whole app, because the second tap of a double
 * tap often lands on a control of the next screen.
 */
export function createDoubleTapGuard(timeouts) {
  let last = null;

  return function isSecondTap({ pageX, pageY }) {
    const at = performance.now();
    const isSoon = last !== null && at - last.at < timeouts.doubleTapMs;
    if (isSoon && Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_PLACE_POINTS) {
      return true;
    }
    last = { at, pageX, pageY };
    return false;
  };
}
