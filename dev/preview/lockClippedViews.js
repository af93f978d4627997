/**
 * A browser scrolls even an `overflow: hidden` element to reveal the focused control, which
 * displaces a sheet that gets the focus while it slides in. On a phone such a view never scrolls.
 */
export function lockClippedViews() {
  function resetScrollOffset({ target }) {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  }
  document.addEventListener('scroll', resetScrollOffset, { capture: true });
}
