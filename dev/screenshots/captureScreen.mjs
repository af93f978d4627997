const TRANSITION_DURATION_MS = 500;
const REPAINT_DURATION_MS = 250;

/** Runs in the page. The bars show when content collides with the system's own. */
function drawSystemBars({ top, bottom }) {
  // The app asks for a light status bar over an image, where its back button has a fill.
  const isOverImage = [
    ...document.querySelectorAll('[aria-label="Back"], [aria-label="Close photo"]'),
  ].some(
    (button) =>
      button.checkVisibility() && getComputedStyle(button).backgroundColor !== 'rgba(0, 0, 0, 0)',
  );
  const isLight = isOverImage || matchMedia('(prefers-color-scheme: dark)').matches;

  const bars = document.createElement('div');
  bars.id = 'system-bars';
  bars.style.cssText = `position: fixed; inset: 0; z-index: 2147483647; pointer-events: none;
    color: ${isLight ? 'white' : 'black'}; font: 600 ${top > 40 ? 16 : 12}px system-ui`;
  bars.innerHTML = `
    <div style="display: ${top > 0 ? 'flex' : 'none'}; justify-content: space-between; align-items: center; height: ${top}px; padding: 0 32px">
      9:41<i style="width: 22px; height: 10px; border-radius: 3px; background: currentColor"></i>
    </div>
    <i style="position: absolute; bottom: 8px; left: calc(50% - 67px); width: 134px;
      height: ${bottom > 0 ? 5 : 0}px; border-radius: 3px; background: gray"></i>`;
  document.getElementById(bars.id)?.remove();
  document.body.append(bars);
}

/** Runs in the page. */
function areAssetsLoaded() {
  // A lazy image outside the window, or on a covered screen, never loads.
  const shownImages = [...document.images].filter((image) => {
    const { top, bottom } = image.getBoundingClientRect();
    return bottom > 0 && top < window.innerHeight;
  });
  return document.fonts.status === 'loaded' && shownImages.every((image) => image.complete);
}

/** Writes `${pathPrefix}-light.png` and `${pathPrefix}-dark.png`, as far as `colorSchemes` lists them. */
export async function captureScreen({ page, safeAreaInsets }, pathPrefix, colorSchemes) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);

  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REPAINT_DURATION_MS);
    await page.waitForFunction(areAssetsLoaded);
    await page.evaluate(drawSystemBars, safeAreaInsets);
    await page.screenshot({
      path: `${pathPrefix}-${colorScheme}.png`,
      style: '* { outline: none !important }',
    });
  }
  await page.emulateMedia({ colorScheme: colorSchemes[0] });
}
