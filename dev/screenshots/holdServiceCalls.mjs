/**
 * Keeps the calls of one service function pending, so that a passing state lasts. The first
 * `passingCallCount` calls go through. Returns the function that releases the others.
 */
export async function holdServiceCalls(page, serviceName, functionName, passingCallCount = 0) {
  await page.evaluate(
    (options) => {
      const service = window.preview.app.services[options.serviceName];
      const original = service[options.functionName];
      const released = new Promise((resolve) => (window.releaseServiceCalls = resolve));
      let callCount = 0;
      service[options.functionName] = async (...args) => {
        callCount += 1;
        if (callCount > options.passingCallCount) await released;
        return original(...args);
      };
    },
    { serviceName, functionName, passingCallCount },
  );
  return () => page.evaluate(() => window.releaseServiceCalls());
}
